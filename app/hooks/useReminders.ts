import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { onForeground } from '@/contexts/appState';
import { useClock } from '@/contexts/ClockContext';
import { useDiary } from '@/contexts/DiaryContext';
import { useMoon } from '@/contexts/MoonContext';
import { useShowNotice } from '@/contexts/NoticeContext';
import { useServices } from '@/contexts/ServicesContext';
import type { ReminderTarget } from '@/services/ports/notifier';
import { planReminders } from '@/services/reminders/planReminders';
import { useRemovedFromCalendar } from './useCalendar';
import { useObservable } from './useObservable';
import { useOpenDay } from './useOpenDay';

/** Keeps the phone's pending reminders those of the open diary, and opens the one that is tapped. */
export function useReminders() {
    const { t } = useTranslation();
    const { notifier } = useServices();
    const { zone } = useClock();
    const diary = useDiary();
    const moon = useMoon();
    const showNotice = useShowNotice();
    const openDay = useOpenDay();
    const preferences = useObservable(diary.preferences);
    const entries = useObservable(diary.entries);
    const removed = useRemovedFromCalendar();

    const schedule = useEffectEvent(() => {
        if (!preferences || entries.status !== 'ready') return;
        const removedIds = new Set(removed.map(({ id }) => id));
        const standing = entries.all().filter(({ id }) => !removedIds.has(id));
        const situation = { now: new Date(), zone, preferences, moon, entries: standing };
        notifier
            .replaceAll(planReminders(situation))
            .catch(() => showNotice(t('reminders.failed')));
    });

    const open = useEffectEvent((target: ReminderTarget) => {
        if ('date' in target) openDay(target.date);
        else router.push(`/moon/${target.lunationId}`);
    });

    useEffect(() => {
        schedule();
        return onForeground(() => schedule());
    }, [zone, preferences, entries, removed]);

    useEffect(() => notifier.onOpen((target) => open(target)), [notifier]);
}
