import { writeBackup } from '@/services/backup/backupFile';
import { collectWriting } from '@/services/backup/transfer';
import { openApp } from './phone';
import { fileOf } from './records';
import { createSyncedDiary } from './syncedDiary';
import { tap } from './user';

/** Opens today's sheet on a phone that has imported these entries and reflections. */
export async function openAppWith(writing, options = {}) {
    const nothing = await collectWriting((await createSyncedDiary()).diary);
    const phone = await openApp({ ...options, url: '/settings' });
    phone.files.pick.mockResolvedValue(fileOf(writeBackup({ ...nothing, ...writing })));
    await tap(/^Import/);
    await tap('Back');
    return phone;
}
