import { useTranslation } from 'react-i18next';
import { ActionTrouble } from '@/components/feedback/ServerTrouble';
import { Button, Text } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useClock } from '@/contexts/ClockContext';
import { useFullProfile } from '@/contexts/ProfileContext';
import { useServices } from '@/contexts/ServicesContext';
import { useServerChange } from '@/hooks/useServerChange';
import type { ShownResult } from '@/services/birthTime/testResult';

type Props = { result: ShownResult };

export function UnlockedTime({ result: { risingSign, birthTime, windowMin } }: Props) {
    const { t } = useTranslation();
    const { confirm } = useServices();
    const { format } = useClock();
    const account = useAccount();
    const profile = useFullProfile();
    const isInUse = profile.birthTimeSource === 'test' && profile.birthTime === birthTime;

    const saving = useServerChange(async () => {
        // Another phone may have saved a known time since this screen opened.
        const isKnown = (await account.refresh()).birthTimeSource === 'known';
        if (isKnown && !(await confirm(t('result.replace', { returnObjects: true })))) return;
        await account.changeBirth({ birthTimeSource: 'test', risingSign });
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
            {isInUse ? (
                <Text variant="strong" color="gold" centered>
                    {t('result.inUse')}
                </Text>
            ) : (
                <>
                    {profile.birthTime && (
                        <Text centered>
                            {t('result.otherInUse', { time: format.time(profile.birthTime) })}
                        </Text>
                    )}
                    <ActionTrouble error={saving.error} onRetry={saving.run} />
                    <Button label={t('result.use')} busy={saving.busy} onPress={saving.run} />
                </>
            )}
        </>
    );
}
