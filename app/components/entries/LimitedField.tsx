import { characterCount } from '@phaseleaf/contract';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Field, Text } from '@/components/ui';
import { space } from '@/theme';

/** The share of the limit from which the counter shows. */
const NEARLY_FULL = 0.8;

type Props = ComponentProps<typeof Field> & {
    value: string;
    limit: number;
    problem: 'missing' | 'tooLong' | undefined;
};

export function LimitedField({ limit, problem, onLayout, ...field }: Props) {
    const { t } = useTranslation();
    const used = characterCount(field.value);

    return (
        <View onLayout={onLayout}>
            <Field {...field} error={problem && t(`editor.problem.${problem}`, { limit, used })} />
            {!problem && used >= limit * NEARLY_FULL && (
                <Text variant="small" color="muted" style={styles.counter}>
                    {t('common.counter', { used, limit })}
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    counter: { alignSelf: 'flex-end', paddingTop: space.sm },
});
