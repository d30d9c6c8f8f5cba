import { useTranslation } from 'react-i18next';
import { useDiary } from '@/contexts/DiaryContext';
import { useShowNotice } from '@/contexts/NoticeContext';
import { useServices } from '@/contexts/ServicesContext';
import type { SyncOutcome } from '@/services/calendar/calendarSync';
import type { Draft } from '@/services/entries/draft';
import { saveDraft } from '@/services/entries/saveDraft';

/** Each action settles once the app has stored it. The phone's calendar follows in the background. */
export function useEntryActions() {
    const { t } = useTranslation();
    const { confirm } = useServices();
    const { entries, calendarSync, calendarView } = useDiary();
    const showNotice = useShowNotice();

    function report(outcome: SyncOutcome, after?: 'delete') {
        if (outcome !== 'done') showNotice(t(`calendar.notice.${after ?? outcome}`));
        calendarView.refresh();
    }

    return {
        async save(draft: Draft) {
            await saveDraft(entries, draft);
            calendarSync.entryChanged(draft.id).then(report);
        },
        confirmDelete: () => confirm(t('editor.confirmDelete', { returnObjects: true })),
        async remove(id: string) {
            await entries.remove(id);
            calendarSync.entryChanged(id).then((outcome) => report(outcome, 'delete'));
        },
        putBack: (id: string) => calendarSync.putBack(id).then(report),
    };
}
