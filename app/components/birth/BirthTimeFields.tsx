import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PickerButton } from '@/components/forms/PickerButton';
import { Chips, ErrorText, Row, SwitchRow, Text } from '@/components/ui';
import { useClock } from '@/contexts/ClockContext';
import { happenedTwice, type BirthFields } from '@/services/birthTime/birthForm';
import { space } from '@/theme';

type Props = {
    fields: BirthFields;
    saved: BirthFields;
    error?: string;
    onChange: (changed: Partial<BirthFields>) => void;
};

export function BirthTimeFields({ fields, saved, error, onChange }: Props) {
    const { t } = useTranslation();
    const { format } = useClock();
    const { birthTime, birthTimeOccurrence, birthTimeSource } = fields;
    const timeSource =
        saved.birthTimeSource === 'test' && birthTime === saved.birthTime ? 'test' : 'known';

    return (
        <>
            {birthTimeSource !== 'none' && (
                <Row icon="clock" title={t('birth.time')}>
                    <PickerButton
                        mode="time"
                        title={t('birth.time')}
                        text={birthTime ? format.time(birthTime) : t('birth.choose')}
                        value={birthTime ?? '12:00'}
                        onPick={(time) => onChange({ birthTime: time, birthTimeSource: 'known' })}
                    />
                </Row>
            )}
            {birthTimeSource === 'test' && (
                <Text variant="small" color="muted">
                    {t('birth.fromTest')}
                </Text>
            )}
            {happenedTwice(fields) && (
                <View style={styles.question}>
                    <Text>{t('birth.happenedTwice')}</Text>
                    <Chips
                        options={[
                            { value: 'first', label: t('birth.first') },
                            { value: 'second', label: t('birth.second') },
                        ]}
                        chosen={birthTimeOccurrence ?? null}
                        onChoose={(occurrence) => onChange({ birthTimeOccurrence: occurrence })}
                    />
                </View>
            )}
            <ErrorText>{error}</ErrorText>
            <SwitchRow
                icon="help-circle"
                title={t('birth.unknown')}
                value={birthTimeSource === 'none'}
                onChange={(isUnknown) =>
                    onChange({ birthTimeSource: isUnknown ? 'none' : timeSource })
                }
            />
        </>
    );
}

const styles = StyleSheet.create({
    question: { gap: space.sm, paddingVertical: space.sm },
});
