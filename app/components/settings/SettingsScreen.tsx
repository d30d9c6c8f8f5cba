import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { StackBar } from '@/components/navigation/StackBar';
import { Button, Card, Row, Screen, Section } from '@/components/ui';
import { useAuthStore } from '@/contexts/AuthContext';
import { useServices } from '@/contexts/ServicesContext';
import { CalendarSettings } from '../calendar/CalendarSettings';
import { PlaceSection } from '../moon/PlaceSection';
import { ReminderSettings } from '../reminders/ReminderSettings';
import { AccountCard } from './AccountCard';
import { ErrorLogRow } from './ErrorLogRow';
import { WritingSettings } from './WritingSettings';

export function SettingsScreen() {
    const { t } = useTranslation();
    const { confirm } = useServices();
    const auth = useAuthStore();

    async function signOut() {
        if (await confirm(t('settings.confirmSignOut', { returnObjects: true }))) auth.signOut();
    }

    return (
        <Screen header={<StackBar title={t('settings.title')} />}>
            <AccountCard />
            <PlaceSection />
            <CalendarSettings />
            <ReminderSettings />
            <WritingSettings />
            <Section title={t('settings.more')}>
                <Card variant="rows">
                    <Row
                        icon="grid"
                        title={t('settings.widget')}
                        detail={
                            Platform.OS === 'android'
                                ? t('settings.widgetAndroid')
                                : t('settings.widgetIos')
                        }
                    />
                    <Row
                        icon="file-text"
                        title={t('settings.terms')}
                        onPress={() => router.navigate('/terms')}
                    />
                    <Row
                        icon="shield"
                        title={t('settings.privacy')}
                        onPress={() => router.navigate('/privacy')}
                    />
                    <Row
                        icon="info"
                        title={t('settings.credits')}
                        onPress={() => router.navigate('/credits')}
                    />
                    <ErrorLogRow />
                    <Row icon="log-out" title={t('settings.signOut')} onPress={signOut} />
                </Card>
            </Section>
            <Button
                variant="plain"
                color="muted"
                label={t('deletion.title')}
                onPress={() => router.navigate('/delete-account')}
            />
        </Screen>
    );
}
