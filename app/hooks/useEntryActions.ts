import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { useDiary } from '@/contexts/DiaryContext';
import { useShowNotice } from '@/contexts/NoticeContext';
import { useServices } from '@/contexts/ServicesContext';
import type { Draft } from '@/services/entries/draft';
import type { Entry } from '@/services/entries/entry';
import { saveDraft } from '@/services/entries/saveDraft';
import { leadTimeOfDraft } from '@/services/reminders/leadTime';
import { deleteEntry } from '@/services/series/deleteEntry';
import { saveThisAndLater } from '@/services/series/saveThisAndLater';
import type { Scope } from '@/services/series/scope';
import type { Records } from '@/services/storage/recordStore';
import { useAppointmentReminder } from './useAppointmentReminder';
import { useReportSync } from './useCalendar';

/**
 * Each action settles once the app has stored it. The other occurrences of a series and the
 * phone's calendar follow in the background.
 */
export function useEntryActions() {
    const { t } = useTranslation();
    const { confirm } = useServices();
    const diary = useDiary();
    const [usualReminder] = useAppointmentReminder();
    const showNotice = useShowNotice();
    const reportSave = useReportSync('save');
    const reportDelete = useReportSync('delete');

    async function followUp(before: Records<Entry>) {
        if ((await diary.topUpSeries()) === 'failed') showNotice(t('repeat.notUpdated'));
        return diary.calendarSync.sendChangesSince(before);
    }

    return {
        async save(edited: Draft, scope: Scope = 'thisOne') {
            // The reminder that was shown is kept, whatever Settings holds later.
            const draft = { ...edited, reminder: leadTimeOfDraft(edited, usualReminder) };
            const before = diary.entries.get();
            if (scope === 'thisOne') await saveDraft(diary.entries, draft);
            else await saveThisAndLater(diary, draft, randomUUID());
            followUp(before).then(reportSave);
        },
        confirmDelete: () => confirm(t('editor.confirmDelete', { returnObjects: true })),
        async remove(id: string, scope: Scope = 'thisOne') {
            const before = diary.entries.get();
            await deleteEntry(diary, id, scope);
            followUp(before).then(reportDelete);
        },
    };
}
