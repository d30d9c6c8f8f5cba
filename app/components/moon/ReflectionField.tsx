import type { Lunation } from '@phaseleaf/astro';
import { characterCount } from '@phaseleaf/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ErrorText, Field, Icon, Text } from '@/components/ui';
import { useReflection } from '@/hooks/useReflection';
import { REFLECTION_LIMIT } from '@/services/moon/reflections';
import { space } from '@/theme';

type Props = { lunation: Lunation };

export function ReflectionField({ lunation }: Props) {
    const { t } = useTranslation();
    const { text, setText, status } = useReflection(lunation);
    const [wasRefused, setRefused] = useState(false);
    const used = characterCount(text);

    // `maxLength` would cut a pasted text short without a word.
    function type(next: string) {
        const isTooLong = characterCount(next) > Math.max(REFLECTION_LIMIT, used);
        setRefused(isTooLong);
        if (!isTooLong) setText(next);
    }

    return (
        <View style={styles.reflection}>
            <Field
                multiline
                label={t('moon.reflection')}
                placeholder={t('moon.placeholder')}
                value={text}
                onChangeText={type}
                error={wasRefused ? t('moon.noRoom', { limit: REFLECTION_LIMIT }) : undefined}
            />
            <View style={styles.footer}>
                {status === 'saved' && <Icon name="check" size={14} />}
                <View style={styles.status}>
                    {status === 'failed' ? (
                        <ErrorText>{t('moon.status.failed')}</ErrorText>
                    ) : (
                        <Text variant="small" color="muted">
                            {t(`moon.status.${status}`)}
                        </Text>
                    )}
                </View>
                <Text variant="small" color="muted">
                    {t('common.counter', { used, limit: REFLECTION_LIMIT })}
                </Text>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    reflection: { gap: space.sm },
    footer: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.xs,
        paddingHorizontal: space.xs,
    },
    status: { flex: 1 },
});
