import { useTranslation } from 'react-i18next';
import { PickerButton } from '@/components/forms/PickerButton';
import { SelectButton } from '@/components/forms/SelectButton';
import { Button, Row } from '@/components/ui';
import { useClock } from '@/contexts/ClockContext';
import type { Draft } from '@/services/entries/draft';
import { onFirstRepeat } from '@/services/entries/editTiming';
import type { Frequency } from '@/services/entries/entry';
import { frequenciesFor } from '@/services/series/repeatDates';

type Props = { draft: Draft; onChange: (draft: Draft) => void };

export function RepeatRows({ draft, onChange }: Props) {
    const { t } = useTranslation();
    const { format } = useClock();
    const { repeat } = draft;

    function setFrequency(frequency: Frequency | null) {
        const until = repeat?.until ?? null;
        onChange(onFirstRepeat({ ...draft, repeat: frequency && { frequency, until } }));
    }

    return (
        <>
            <Row icon="repeat" title={t('repeat.title')}>
                <SelectButton
                    title={t('repeat.title')}
                    values={[null, ...frequenciesFor(draft.type)]}
                    labelOf={(frequency) => t(`repeat.frequency.${frequency ?? 'never'}`)}
                    chosen={repeat?.frequency ?? null}
                    onChoose={setFrequency}
                />
            </Row>
            {repeat && (
                <Row icon="skip-forward" title={t('repeat.until')}>
                    <PickerButton
                        mode="date"
                        title={t('repeat.until')}
                        value={repeat.until ?? draft.startDate}
                        text={repeat.until ? format.shortDay(repeat.until) : t('repeat.noEnd')}
                        onPick={(until) => onChange({ ...draft, repeat: { ...repeat, until } })}
                    />
                    {repeat.until && (
                        <Button
                            variant="round"
                            icon="x"
                            label={t('repeat.removeEnd')}
                            onPress={() =>
                                onChange({ ...draft, repeat: { ...repeat, until: null } })
                            }
                        />
                    )}
                </Row>
            )}
        </>
    );
}
