import { useDiary } from '@/contexts/DiaryContext';
import type { LeadTime } from '@/services/entries/entry';
import { useObservable } from './useObservable';
import { useReportUnsaved } from './useReportUnsaved';

/** The reminder that an appointment has unless another is chosen for it. */
export function useAppointmentReminder() {
    const { preferences } = useDiary();
    const reportUnsaved = useReportUnsaved();
    const leadTime = useObservable(preferences)?.appointmentReminder ?? 'never';

    const setLeadTime = (appointmentReminder: LeadTime) =>
        preferences.update((others) => ({ ...others, appointmentReminder })).catch(reportUnsaved);

    return [leadTime, setLeadTime] as const;
}
