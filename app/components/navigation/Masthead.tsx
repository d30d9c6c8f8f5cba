import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Text } from '@/components/ui';
import { space } from '@/theme';

type Props = { children?: ReactNode; hidesName?: boolean };

/** The top of every tab: the name, the tab's own buttons, and Settings. */
export function Masthead({ children, hidesName }: Props) {
    const { t } = useTranslation();

    return (
        <View style={styles.bar}>
            {!hidesName && (
                <Text variant="wordmark" color="gold" allowFontScaling={false} style={styles.name}>
                    {t('common.appName')}
                </Text>
            )}
            {children}
            <Button
                variant="round"
                icon="settings"
                label={t('settings.title')}
                onPress={() => router.navigate('/settings')}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'flex-end',
        gap: space.xs,
        paddingHorizontal: space.lg,
        paddingVertical: space.sm,
    },
    name: { flexGrow: 1, paddingLeft: space.xs },
});
