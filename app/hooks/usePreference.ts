import { useDiary } from '@/contexts/DiaryContext';
import type { Preferences } from '@/services/diary/preferences';
import { useObservable } from './useObservable';
import { useReportUnsaved } from './useReportUnsaved';

/** A switch is off until the preferences have been read. */
export function usePreference(name: Exclude<keyof Preferences, 'appointmentReminder'>) {
    const { preferences } = useDiary();
    const reportUnsaved = useReportUnsaved();
    const isOn = useObservable(preferences)?.[name] ?? false;

    const setOn = (value: boolean) =>
        preferences.update((others) => ({ ...others, [name]: value })).catch(reportUnsaved);

    return [isOn, setOn] as const;
}
