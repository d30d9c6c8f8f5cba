import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Text } from '@/components/ui';
import { useGoBack } from '@/hooks/useGoBack';
import { space, TOUCH_SIZE } from '@/theme';

type Props = { title?: string; leave?: 'back' | 'close'; action?: ReactNode };

export function StackBar({ title, leave = 'back', action }: Props) {
    const { t } = useTranslation();
    const goBack = useGoBack();

    return (
        <View style={styles.bar}>
            <Button
                variant="round"
                icon={leave === 'back' ? 'arrow-left' : 'x'}
                label={t(`common.${leave}`)}
                onPress={goBack}
            />
            {title && (
                <Text
                    role="heading"
                    variant="heading"
                    centered
                    maxFontSizeMultiplier={1.3}
                    style={styles.title}
                >
                    {title}
                </Text>
            )}
            {action ?? <View style={styles.counterweight} />}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: space.sm,
        paddingHorizontal: space.lg,
        paddingVertical: space.sm,
    },
    title: { flex: 1 },
    counterweight: { width: TOUCH_SIZE },
});
