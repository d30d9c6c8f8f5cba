import { characterCount } from '@phaseleaf/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Field, Text } from '@/components/ui';
import { space } from '@/theme';

type Props = {
    label: string;
    placeholder: string;
    multiline?: boolean;
    wraps?: boolean;
    limit: number;
    value: string;
    onChange: (value: string) => void;
    /** Stands under the field, beside the count. */
    footnote: ReactNode;
};

/** Says when it refuses text, where `maxLength` would cut a pasted text short without a word. */
export function CountedField({ limit, value, onChange, footnote, ...field }: Props) {
    const { t } = useTranslation();
    const [wasRefused, setRefused] = useState(false);
    const used = characterCount(value);
    // An import can bring a text that is over the limit. It may be edited within its own length.
    const [room] = useState(Math.max(limit, used));

    function type(next: string) {
        const isTooLong = characterCount(next) > Math.max(room, used);
        setRefused(isTooLong);
        if (!isTooLong) onChange(next);
    }

    return (
        <View style={styles.field}>
            <Field
                {...field}
                value={value}
                onChangeText={type}
                error={wasRefused ? t('moon.noRoom', { limit }) : undefined}
            />
            <View style={styles.footer}>
                <View style={styles.footnote}>{footnote}</View>
                <Text variant="small" color="muted">
                    {t('common.counter', { used, limit })}
                </Text>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: space.sm },
    footer: { flexDirection: 'row', gap: space.md, paddingHorizontal: space.xs },
    footnote: { flex: 1 },
});
