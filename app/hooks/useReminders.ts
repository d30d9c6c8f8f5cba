import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { onForeground } from '@/contexts/appState';
import { useClock } from '@/contexts/ClockContext';
import { useDiary } from '@/contexts/DiaryContext';
import { useMoon } from '@/contexts/MoonContext';
import { useShowNotice } from '@/contexts/NoticeContext';
import { usePad } from '@/contexts/PadContext';
import { useReminderPermission } from '@/contexts/ReminderPermissionContext';
import { useServices } from '@/contexts/ServicesContext';
import { entriesWithReminder } from '@/services/entries/entryStore';
import type { ReminderTarget } from '@/services/ports/notifier';
import { upcomingReminders } from '@/services/reminders/upcomingReminders';
import { useRemovedFromCalendar } from './useCalendar';
import { useObservable } from './useObservable';
import { useOpenDay } from './useOpenDay';
import { useSelector } from './useSelector';

/** Keeps the phone's pending reminders those of the open diary, and opens the one that is tapped. */
export function useReminders() {
    const { t } = useTranslation();
    const { notifier, logError } = useServices();
    const { zone } = useClock();
    const { permission } = useReminderPermission();
    const diary = useDiary();
    const moon = useMoon();
    const showNotice = useShowNotice();
    const pad = usePad();
    const openDay = useOpenDay();
    const preferences = useObservable(diary.preferences);
    const isLoaded = useSelector(diary.entries, ({ status }) => status === 'ready');
    const withReminder = useSelector(diary.entries, entriesWithReminder);
    const removed = useRemovedFromCalendar();

    const schedule = useEffectEvent(() => {
        if (!preferences || !isLoaded) return;
        const removedIds = new Set(removed.map(({ id }) => id));
        const entries = withReminder.filter(({ id }) => !removedIds.has(id));
        notifier
            .replaceAll(upcomingReminders({ now: new Date(), zone, preferences, moon, entries }))
            .catch((error) => {
                logError(error, 'Reminders could not be scheduled');
                showNotice(t('reminders.failed'));
            });
    });

    const open = useEffectEvent((target: ReminderTarget) => {
        if ('date' in target) return openDay(target.date);
        // A link puts today's sheet behind its screen, without the tear of a first opening.
        pad.move({ type: 'jump', date: pad.today() });
        router.push(`/moon/${target.lunationId}`);
    });

    // The phone takes no reminders without permission, so they are handed over again once it is given.
    useEffect(() => {
        schedule();
        return onForeground(() => schedule());
    }, [zone, permission, preferences, isLoaded, withReminder, removed]);

    useEffect(() => notifier.onOpen((target) => open(target)), [notifier]);
}
