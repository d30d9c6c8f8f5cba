import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StackBar } from '@/components/navigation/StackBar';
import { Card, Row, Screen } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useOutbox, useProfile } from '@/contexts/ProfileContext';
import { useGoBack } from '@/hooks/useGoBack';
import { useObservable } from '@/hooks/useObservable';
import { fieldsOf } from '@/services/birthTime/birthForm';
import { BirthForm } from './BirthForm';
import { ChartSigns } from './ChartSigns';

export function BirthDataScreen() {
    const { t } = useTranslation();
    const account = useAccount();
    const savedBirth = JSON.stringify(fieldsOf(useProfile()));
    const takenTest = useObservable(useOutbox().birthTest);
    const goBack = useGoBack();

    return (
        <Screen header={<StackBar title={t('birth.title')} />}>
            {/* It starts afresh when the test saves a time, so that older edits cannot undo that. */}
            <BirthForm
                key={savedBirth}
                buttonLabel={t('common.save')}
                save={(birth) => account.saveFirstBirth(birth).then(goBack)}
            />
            <ChartSigns />
            <Card variant="rows">
                <Row
                    icon="sunrise"
                    title={t('test.title')}
                    detail={takenTest ? t('test.seeResult') : t('test.inShort')}
                    onPress={() => router.navigate(takenTest ? '/result' : '/test')}
                />
            </Card>
        </Screen>
    );
}
