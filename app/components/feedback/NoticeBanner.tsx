import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card, Icon, Text } from '@/components/ui';
import { useNotice } from '@/contexts/NoticeContext';
import { colors, shadows, space, TOUCH_SIZE } from '@/theme';

export function NoticeBanner() {
    const { t } = useTranslation();
    const { notice, dismiss } = useNotice();
    const belowHeader = useSafeAreaInsets().top + TOUCH_SIZE + space.lg;

    useEffect(() => {
        if (notice) AccessibilityInfo.announceForAccessibility(notice.text);
    }, [notice]);

    if (!notice) return null;
    return (
        <Card
            variant="goldEdged"
            onPress={dismiss}
            accessibilityHint={t('common.dismiss')}
            style={[styles.banner, { top: belowHeader }]}
        >
            <Text style={styles.text}>{notice.text}</Text>
            <Icon name="x" />
        </Card>
    );
}

const styles = StyleSheet.create({
    banner: {
        position: 'absolute',
        left: space.md,
        right: space.md,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        backgroundColor: colors.chip,
        boxShadow: shadows.lifted,
    },
    text: { flex: 1 },
});
