import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StackBar } from '@/components/navigation/StackBar';
import { Card, Row, Screen } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useOutbox, useProfile } from '@/contexts/ProfileContext';
import { useServices } from '@/contexts/ServicesContext';
import { useBirthForm } from '@/hooks/useBirthForm';
import { useGoBack } from '@/hooks/useGoBack';
import { useObservable } from '@/hooks/useObservable';
import { changedFields } from '@/services/birthTime/birthForm';
import { testedSignOf } from '@/services/birthTime/testResult';
import { BirthForm } from './BirthForm';
import { ChartSigns } from './ChartSigns';

export function BirthDataScreen() {
    const { t } = useTranslation();
    const { confirm } = useServices();
    const account = useAccount();
    const profile = useProfile();
    const takenTest = useObservable(useOutbox().birthTest);
    const form = useBirthForm();
    const goBack = useGoBack();
    const hasResult = Boolean(takenTest || testedSignOf(profile));

    /** The test works from the saved birth data, so edits cannot come along. */
    async function openTest() {
        if (form.isChanged && !(await confirm(t('common.discard', { returnObjects: true }))))
            return;
        form.discard();
        router.navigate(hasResult ? '/result' : '/test');
    }

    return (
        <Screen header={<StackBar title={t('birth.title')} />}>
            <BirthForm
                form={form}
                buttonLabel={t('common.save')}
                save={(birth) => account.changeBirth(changedFields(form.saved, birth)).then(goBack)}
            />
            <ChartSigns />
            <Card variant="rows">
                <Row
                    icon="sunrise"
                    title={t('test.title')}
                    detail={hasResult ? t('test.seeResult') : t('test.inShort')}
                    onPress={openTest}
                />
            </Card>
        </Screen>
    );
}
