import { openSettings } from 'expo-linking';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Card, Row, Section } from '@/components/ui';
import { useDiary } from '@/contexts/DiaryContext';
import { useServices } from '@/contexts/ServicesContext';
import { useCalendars } from '@/hooks/useCalendar';
import { CalendarGone } from './CalendarGone';
import { OtherEventsSwitch } from './OtherEventsSwitch';

export function CalendarSettings() {
    const { t } = useTranslation();
    const { calendar } = useServices();
    const { calendarSync } = useDiary();
    const { permission, calendars, target } = useCalendars();

    const access = {
        granted: { detail: t('calendar.settings.accessDetail.granted') },
        unasked: {
            detail: t('calendar.settings.accessDetail.unasked'),
            onPress: () => calendar.requestPermission().then(calendarSync.syncAll),
        },
        denied: {
            detail:
                Platform.OS === 'android'
                    ? t('calendar.settings.accessDetail.deniedAndroid')
                    : t('calendar.settings.accessDetail.deniedIos'),
            onPress: openSettings,
        },
    }[permission];

    return (
        <Section title={t('calendar.settings.title')}>
            <CalendarGone />
            <Card variant="rows">
                <Row icon="calendar" title={t('calendar.settings.access')} {...access} />
                <OtherEventsSwitch />
                {calendars.length > 0 && (
                    <Row
                        icon="sliders"
                        title={t('calendar.choices.title')}
                        detail={target && t('calendar.settings.target', { name: target.name })}
                        onPress={() => router.navigate('/calendars')}
                    />
                )}
            </Card>
        </Section>
    );
}
