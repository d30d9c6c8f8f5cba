import { useTranslation } from 'react-i18next';
import { ActionTrouble } from '@/components/feedback/ServerTrouble';
import { Button, Text } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useClock } from '@/contexts/ClockContext';
import { useFullProfile } from '@/contexts/ProfileContext';
import { useServices } from '@/contexts/ServicesContext';
import { useTask } from '@/hooks/useTask';
import { birthOf } from '@/services/birthTime/birthForm';
import type { TestResult } from '@/services/birthTime/scoring';

type Props = { result: TestResult };

export function UnlockedTime({ result: { birthTime, birthTimeOccurrence, windowMin } }: Props) {
    const { t } = useTranslation();
    const { confirm } = useServices();
    const { format } = useClock();
    const account = useAccount();
    const profile = useFullProfile();
    const isInUse = profile.birthTimeSource === 'test' && profile.birthTime === birthTime;

    const saving = useTask(async () => {
        const replacesKnownTime = profile.birthTimeSource === 'known';
        if (replacesKnownTime && !(await confirm(t('result.replace', { returnObjects: true }))))
            return;
        await account.saveFirstBirth({
            ...birthOf(profile),
            birthTime,
            birthTimeOccurrence,
            birthTimeSource: 'test',
        });
    });

    return (
        <>
            <Text variant="figure" centered maxFontSizeMultiplier={1.2}>
                {format.time(birthTime)}
            </Text>
            <Text variant="strong" color="lavender" centered>
                {t('result.window', { count: windowMin })}
            </Text>
            <Text variant="small" color="muted" centered>
                {t('result.disclaimer')}
            </Text>
            <ActionTrouble error={saving.error} onRetry={saving.run} />
            {isInUse ? (
                <Text variant="strong" color="gold" centered>
                    {t('result.inUse')}
                </Text>
            ) : (
                <Button label={t('result.use')} busy={saving.busy} onPress={saving.run} />
            )}
        </>
    );
}
