import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Card, Row, Section, SwitchRow } from '@/components/ui';
import { useDiary } from '@/contexts/DiaryContext';
import { useServices } from '@/contexts/ServicesContext';
import { useObservable } from '@/hooks/useObservable';
import { usePreference } from '@/hooks/usePreference';

export function CalendarSettings() {
    const { t } = useTranslation();
    const { calendar } = useServices();
    const { calendarView, refresh } = useDiary();
    const { permission } = useObservable(calendarView);
    const [showsEvents, setShowsEvents] = usePreference('showPhoneEvents');

    const access = {
        granted: { detail: t('settings.accessDetail.granted') },
        unasked: {
            detail: t('settings.accessDetail.unasked'),
            onPress: () => calendar.requestPermission().then(refresh),
        },
        denied: {
            detail: t(
                `settings.accessDetail.${Platform.OS === 'android' ? 'deniedAndroid' : 'deniedIos'}`,
            ),
            onPress: openSettings,
        },
    }[permission];

    return (
        <Section title={t('settings.calendar')}>
            <Card variant="rows">
                <Row icon="calendar" title={t('settings.access')} {...access} />
                <SwitchRow
                    icon="layers"
                    title={t('settings.showPhoneEvents')}
                    detail={t('settings.showPhoneEventsDetail')}
                    value={showsEvents}
                    onChange={setShowsEvents}
                />
            </Card>
        </Section>
    );
}
