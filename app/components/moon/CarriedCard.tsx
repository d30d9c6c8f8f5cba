import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Text } from '@/components/ui';
import { firstWords } from '@/services/moon/firstWords';
import type { Reflection } from '@/services/moon/reflections';
import { space } from '@/theme';
import { CarriedLine } from './CarriedLine';
import { GoldWash } from './GoldWash';

type Props = { newMoon: Reflection };

/** At a full moon: what was written at the new moon, folded to one line. */
export function CarriedCard({ newMoon: { line, text, questions } }: Props) {
    const { t } = useTranslation();
    const [isUnfolded, setUnfolded] = useState(false);

    return (
        <Card
            variant="goldEdged"
            aria-expanded={isUnfolded}
            onPress={() => setUnfolded(!isUnfolded)}
        >
            <GoldWash />
            <View style={styles.head}>
                <Text variant="label" color="muted" style={styles.label}>
                    {line ? t('moon.carried') : t('moon.atNewMoon')}
                </Text>
                <Icon name={isUnfolded ? 'chevron-up' : 'chevron-down'} size={16} />
            </View>
            {(line !== '' || !isUnfolded) && <CarriedLine text={line || firstWords(text)} />}
            {isUnfolded && (
                <View style={styles.whole}>
                    {questions.map((question) => (
                        <Text key={question} variant="smallThought" color="muted">
                            {question}
                        </Text>
                    ))}
                    {text !== '' && <Text variant="prose">{text}</Text>}
                </View>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    head: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    label: { flex: 1 },
    whole: { gap: space.sm, paddingTop: space.xs },
});
