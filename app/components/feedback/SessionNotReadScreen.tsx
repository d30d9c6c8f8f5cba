import { useTranslation } from 'react-i18next';
import { Button, Message, Screen } from '@/components/ui';
import { useAuthStore } from '@/contexts/AuthContext';

export function SessionNotReadScreen() {
    const { t } = useTranslation();
    const auth = useAuthStore();

    return (
        <Screen>
            <Message
                icon="alert-circle"
                text={t('common.writingNotRead')}
                action={{ label: t('common.retry'), onPress: auth.catchUp }}
            />
            {/* The way out when the phone's secure storage has lost the token for good. */}
            <Button variant="plain" label={t('signIn.afresh')} onPress={auth.signOut} />
        </Screen>
    );
}
