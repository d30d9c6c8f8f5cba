import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button, ErrorText, FixedScreen, Message, useContentStyle } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useShareErrorLog } from '@/hooks/useShareErrorLog';

/** It offers the log itself, because a crash at launch leaves no way to Settings. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
    const { t } = useTranslation();
    const { logError } = useServices();
    const [shareProblem, setShareProblem] = useState<string>();
    const share = useShareErrorLog(setShareProblem);

    useEffect(() => logError(error, 'A screen crashed'), [error, logError]);

    return (
        <FixedScreen>
            <ScrollView contentContainerStyle={useContentStyle()}>
                <Message
                    icon="alert-circle"
                    text={t('common.crashed')}
                    action={{ label: t('common.retry'), onPress: retry }}
                />
                {shareProblem && <ErrorText>{shareProblem}</ErrorText>}
                <Button variant="plain" label={t('errorLog.share')} onPress={share} />
            </ScrollView>
        </FixedScreen>
    );
}
