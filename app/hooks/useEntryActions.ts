import { useTranslation } from 'react-i18next';
import { useDiary } from '@/contexts/DiaryContext';
import { useServices } from '@/contexts/ServicesContext';
import type { Draft } from '@/services/entries/draft';
import { saveDraft } from '@/services/entries/saveDraft';
import { useReportSync } from './useCalendar';

/** Each action settles once the app has stored it. The phone's calendar follows in the background. */
export function useEntryActions() {
    const { t } = useTranslation();
    const { confirm } = useServices();
    const { entries, calendarSync } = useDiary();
    const reportSave = useReportSync('save');
    const reportDelete = useReportSync('delete');

    return {
        async save(draft: Draft) {
            const before = entries.get();
            await saveDraft(entries, draft);
            calendarSync.sendChangesSince(before).then(reportSave);
        },
        confirmDelete: () => confirm(t('editor.confirmDelete', { returnObjects: true })),
        async remove(id: string) {
            const before = entries.get();
            await entries.remove(id);
            calendarSync.sendChangesSince(before).then(reportDelete);
        },
    };
}
