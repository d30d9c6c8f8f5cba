import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Row } from '@/components/ui';
import { useAuthStore } from '@/contexts/AuthContext';
import { useProfile } from '@/contexts/ProfileContext';

/** The ways out for an account that cannot open Settings yet. */
export function AccountOptions() {
    const { t } = useTranslation();
    const { signOut } = useAuthStore();
    const { email } = useProfile();
    const [isOpen, setOpen] = useState(false);

    if (!isOpen) {
        return (
            <Button
                variant="plain"
                color="muted"
                label={t('birth.accountOptions')}
                onPress={() => setOpen(true)}
            />
        );
    }
    return (
        <Card variant="rows">
            <Row icon="log-out" title={t('settings.signOut')} detail={email} onPress={signOut} />
            <Row
                icon="trash-2"
                title={t('deletion.title')}
                onPress={() => router.navigate('/delete-account')}
            />
        </Card>
    );
}
