import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionTrouble } from '@/components/feedback/ServerTrouble';
import { PickerButton } from '@/components/forms/PickerButton';
import { Button, Card, ErrorText, Row } from '@/components/ui';
import { useClock } from '@/contexts/ClockContext';
import type { BirthFormState } from '@/hooks/useBirthForm';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useServerChange } from '@/hooks/useServerChange';
import type { CompleteBirth } from '@/services/birthTime/birthForm';
import { BirthTimeFields } from './BirthTimeFields';
import { PlaceField } from './PlaceField';

const PICKER_OPENS_ON = '1995-06-15';

type Props = {
    form: BirthFormState;
    buttonLabel: string;
    save: (birth: CompleteBirth) => Promise<unknown>;
    /** Shown between the fields and the button. */
    children?: ReactNode;
};

export function BirthForm({ form, buttonLabel, save, children }: Props) {
    const { t } = useTranslation();
    const { format, today } = useClock();
    const { fields, saved, errors, edit } = form;
    const saving = useServerChange(save);

    useDiscardGuard(form.isChanged && !saving.busy);

    function submit() {
        const birth = form.validate();
        if (birth) saving.run(birth);
    }

    return (
        <>
            <Card>
                <PlaceField
                    place={fields.birthPlace}
                    error={errors.birthPlace}
                    onChange={(birthPlace) => edit({ birthPlace })}
                />
                <View>
                    <Row icon="calendar" title={t('birth.date')}>
                        <PickerButton
                            mode="date"
                            title={t('birth.date')}
                            text={
                                fields.birthDate
                                    ? format.fullDate(fields.birthDate)
                                    : t('birth.choose')
                            }
                            value={fields.birthDate ?? PICKER_OPENS_ON}
                            lastDate={today}
                            onPick={(birthDate) => edit({ birthDate })}
                        />
                    </Row>
                    <ErrorText>{errors.birthDate}</ErrorText>
                    <BirthTimeFields
                        fields={fields}
                        saved={saved}
                        error={errors.birthTime}
                        onChange={edit}
                    />
                </View>
            </Card>
            {children}
            <ActionTrouble error={saving.error} onRetry={submit} />
            <Button label={buttonLabel} busy={saving.busy} onPress={submit} />
        </>
    );
}
