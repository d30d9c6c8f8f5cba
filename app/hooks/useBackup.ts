import { useTranslation } from 'react-i18next';
import { useClock } from '@/contexts/ClockContext';
import { useDiary } from '@/contexts/DiaryContext';
import { useShowNotice } from '@/contexts/NoticeContext';
import { useServices } from '@/contexts/ServicesContext';
import { BackupRefused, readBackup, writeBackup } from '@/services/backup/backupFile';
import { importSummary, refusalMessage } from '@/services/backup/backupWording';
import { collectWriting, mergeWriting } from '@/services/backup/transfer';
import { NotRead } from '@/services/storage/recordStore';
import { useTask } from './useTask';

export function useBackup() {
    const { t } = useTranslation();
    const { files, logError } = useServices();
    const { today } = useClock();
    const diary = useDiary();
    const showNotice = useShowNotice();

    async function exportFile() {
        await files.share(`phaseleaf-${today}.json`, writeBackup(await collectWriting(diary)));
    }

    async function importFile() {
        const file = await files.pick();
        if (!file) return;
        const writing = await readBackup(file);
        const before = diary.entries.get();
        showNotice(importSummary(await mergeWriting(diary, writing)));
        diary.topUpSeries().then(() => diary.calendarSync.sendImportSince(before));
    }

    const explain = (action: 'export' | 'import') => (error: unknown) => {
        if (error instanceof BackupRefused) return showNotice(refusalMessage(error));
        if (error instanceof NotRead) return showNotice(t(`backup.notRead.${action}`));
        logError(error, 'An export or import failed');
        showNotice(t(`backup.failed.${action}`));
    };

    return {
        exporting: useTask(() => exportFile().catch(explain('export'))),
        importing: useTask(() => importFile().catch(explain('import'))),
    };
}
