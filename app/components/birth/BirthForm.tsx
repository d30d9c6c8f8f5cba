import type { ProfileUpdate } from '@phaseleaf/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionTrouble } from '@/components/feedback/ServerTrouble';
import { PickerButton } from '@/components/forms/PickerButton';
import { Button, Card, ErrorText, Row } from '@/components/ui';
import { useClock } from '@/contexts/ClockContext';
import { useOutbox, useProfile } from '@/contexts/ProfileContext';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useTask } from '@/hooks/useTask';
import {
    fieldsOf,
    readBirthForm,
    type BirthErrors,
    type BirthFields,
} from '@/services/birthTime/birthForm';
import { BirthTimeFields } from './BirthTimeFields';
import { PlaceField } from './PlaceField';

const PICKER_OPENS_ON = '1995-06-15';

type Props = {
    buttonLabel: string;
    save: (birth: ProfileUpdate) => Promise<unknown>;
    /** Shown between the fields and the button. */
    children?: ReactNode;
};

export function BirthForm({ buttonLabel, save, children }: Props) {
    const { t } = useTranslation();
    const { format, today } = useClock();
    const { birthTest } = useOutbox();
    const profile = useProfile();
    const saved = fieldsOf(profile);
    const [fields, setFields] = useState(saved);
    const [errors, setErrors] = useState<BirthErrors>({});

    function change(changed: Partial<BirthFields>) {
        // Which of a repeated time it was is asked again after any other change.
        setFields({ ...fields, birthTimeOccurrence: undefined, ...changed });
        setErrors({});
    }

    const saving = useTask(async () => {
        const answers = (await birthTest.load())?.answers;
        const form = readBirthForm(fields, { profile, answers, now: new Date() });
        if ('errors' in form) setErrors(form.errors);
        else await save(form.update);
    });

    useDiscardGuard(!saving.busy && JSON.stringify(fields) !== JSON.stringify(saved));

    return (
        <>
            <Card>
                <PlaceField
                    place={fields.birthPlace}
                    error={errors.birthPlace}
                    onChange={(birthPlace) => change({ birthPlace })}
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
                            onPick={(birthDate) => change({ birthDate })}
                        />
                    </Row>
                    <ErrorText>{errors.birthDate}</ErrorText>
                    <BirthTimeFields
                        fields={fields}
                        saved={saved}
                        error={errors.birthTime}
                        onChange={change}
                    />
                </View>
            </Card>
            {children}
            <ActionTrouble error={saving.error} onRetry={saving.run} />
            <Button label={buttonLabel} busy={saving.busy} onPress={saving.run} />
        </>
    );
}
