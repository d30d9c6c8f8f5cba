import { BlurTargetView, BlurView } from 'expo-blur';
import { router } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Text } from '@/components/ui';
import { colors, corners, space } from '@/theme';

/** It is never given the real time: a blur can be seen through, and screen readers ignore it. */
export function LockedTime() {
    const { t } = useTranslation();
    const blurred = useRef<View>(null);

    return (
        <>
            <View accessible role="img" aria-label={t('result.locked')} style={styles.frame}>
                <BlurTargetView ref={blurred} style={styles.placeholder}>
                    <Text aria-hidden variant="title" centered allowFontScaling={false}>
                        {t('result.placeholder')}
                    </Text>
                </BlurTargetView>
                <BlurView
                    blurTarget={blurred}
                    blurMethod="dimezisBlurView"
                    tint="dark"
                    intensity={30}
                    style={StyleSheet.absoluteFill}
                />
            </View>
            <Text variant="small" color="muted" centered>
                {t('result.disclaimer')}
            </Text>
            <Button
                icon="unlock"
                label={t('result.unlock')}
                onPress={() =>
                    router.navigate({
                        pathname: '/paywall',
                        params: { product: 'birthTimeUnlock' },
                    })
                }
            />
        </>
    );
}

const styles = StyleSheet.create({
    frame: { borderRadius: corners.md, overflow: 'hidden' },
    placeholder: { padding: space.lg, backgroundColor: colors.field },
});
