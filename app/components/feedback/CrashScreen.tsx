import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Ground, Message } from '@/components/ui';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
    const { t } = useTranslation();

    return (
        <Ground>
            <Message
                icon="alert-circle"
                text={t('common.crashed')}
                action={{ label: t('common.retry'), onPress: retry }}
            />
        </Ground>
    );
}
