import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button, Text } from '@/components/ui';
import { space } from '@/theme';

/** On a screen narrower than this, the name at its usual size does not fit beside four buttons. */
const FULL_NAME_WIDTH = 350;

type Props = { children?: ReactNode; inPlaceOfName?: ReactNode };

/** The top of every tab: the name, the tab's own buttons, and Settings. */
export function Masthead({ children, inPlaceOfName }: Props) {
    const { t } = useTranslation();
    const { width } = useWindowDimensions();

    return (
        <View style={styles.bar}>
            <View style={styles.start}>
                {inPlaceOfName ?? (
                    <Text
                        variant={width < FULL_NAME_WIDTH ? 'smallWordmark' : 'wordmark'}
                        color="gold"
                        allowFontScaling={false}
                        style={styles.name}
                    >
                        {t('common.appName')}
                    </Text>
                )}
            </View>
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
        paddingTop: space.xs,
        paddingBottom: space.sm,
    },
    start: { flexGrow: 1, flexDirection: 'row' },
    name: { paddingLeft: space.xs },
});
