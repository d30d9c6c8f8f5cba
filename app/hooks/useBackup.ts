import { useTranslation } from 'react-i18next';
import { useClock } from '@/contexts/ClockContext';
import { useDiary } from '@/contexts/DiaryContext';
import { useShowNotice } from '@/contexts/NoticeContext';
import { useServices } from '@/contexts/ServicesContext';
import { readBackup, SIZE_LIMIT_MB, writeBackup } from '@/services/backup/backupFile';
import { collectWriting, mergeWriting } from '@/services/backup/transfer';
import { useTask } from './useTask';

export function useBackup() {
    const { t } = useTranslation();
    const { files } = useServices();
    const { today } = useClock();
    const diary = useDiary();
    const showNotice = useShowNotice();

    async function exportFile() {
        await files.share(`phaseleaf-${today}.json`, writeBackup(await collectWriting(diary)));
    }

    async function importFile() {
        const file = await files.pick();
        if (!file) return;
        const read = await readBackup(file);
        if ('refusal' in read) {
            return showNotice(
                t(`backup.refusal.${read.refusal}`, { limit: SIZE_LIMIT_MB, place: read.place }),
            );
        }
        showNotice(t('backup.imported', { count: await mergeWriting(diary, read) }));
        diary.refresh();
    }

    return {
        exporting: useTask(() => exportFile().catch(() => showNotice(t('backup.exportFailed')))),
        importing: useTask(() => importFile().catch(() => showNotice(t('backup.importFailed')))),
    };
}
