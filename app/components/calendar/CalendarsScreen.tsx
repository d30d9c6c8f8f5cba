import { useTranslation } from 'react-i18next';
import { StackBar } from '@/components/navigation/StackBar';
import { Card, Message, Option, Screen, Section, SwitchRow, Text } from '@/components/ui';
import { useDiary } from '@/contexts/DiaryContext';
import { useCalendars } from '@/hooks/useCalendar';
import { usePreference } from '@/hooks/usePreference';
import { useReportUnsaved } from '@/hooks/useReportUnsaved';
import {
    canWriteTo,
    shownAmong,
    withShown,
    type CalendarChoices,
} from '@/services/calendar/choices';
import { OtherEventsSwitch } from './OtherEventsSwitch';

export function CalendarsScreen() {
    const { t } = useTranslation();
    const { calendars } = useCalendars();

    return (
        <Screen header={<StackBar title={t('calendar.choices.title')} />}>
            {calendars.length === 0 ? (
                <Message icon="calendar" text={t('calendar.choices.none')} />
            ) : (
                <>
                    <TargetChoice />
                    <ShownChoice />
                </>
            )}
        </Screen>
    );
}

function TargetChoice() {
    const { t } = useTranslation();
    const { calendars, target } = useCalendars();
    const choose = useChoose();

    return (
        <Section title={t('calendar.choices.target')}>
            {calendars.filter(canWriteTo).map((calendar) => (
                <Option
                    key={calendar.id}
                    isChosen={calendar === target}
                    onChoose={() => choose((choices) => ({ ...choices, target: calendar }))}
                >
                    <Text variant="strong">{calendar.name}</Text>
                    <Text variant="small" color="muted">
                        {calendar.account}
                    </Text>
                </Option>
            ))}
            <Text variant="small" color="muted">
                {target ? t('calendar.choices.targetDetail') : t('calendar.choices.noTarget')}
            </Text>
        </Section>
    );
}

function ShownChoice() {
    const { t } = useTranslation();
    const { calendars, choices } = useCalendars();
    const [showsEvents] = usePreference('showPhoneEvents');
    const choose = useChoose();
    const shown = shownAmong(calendars, choices);
    const offered = showsEvents ? calendars.filter(({ visible }) => visible) : [];

    return (
        <Section title={t('calendar.choices.shown')}>
            <Card variant="rows">
                <OtherEventsSwitch />
                {offered.map((calendar) => (
                    <SwitchRow
                        key={calendar.id}
                        icon="calendar"
                        title={calendar.name}
                        detail={calendar.account || undefined}
                        value={shown.includes(calendar)}
                        onChange={(isOn) =>
                            choose((current) => withShown(current, calendars, calendar, isOn))
                        }
                    />
                ))}
            </Card>
        </Section>
    );
}

function useChoose() {
    const { calendarChoices, calendarSync } = useDiary();
    const reportUnsaved = useReportUnsaved();

    return (change: (choices: CalendarChoices) => CalendarChoices) =>
        calendarChoices.update(change).then(calendarSync.syncAll, reportUnsaved);
}
