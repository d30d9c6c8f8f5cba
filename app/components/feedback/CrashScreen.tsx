import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FixedScreen, Message } from '@/components/ui';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
    const { t } = useTranslation();

    return (
        <FixedScreen>
            <Message
                icon="alert-circle"
                text={t('common.crashed')}
                action={{ label: t('common.retry'), onPress: retry }}
            />
        </FixedScreen>
    );
}
