import { i18n } from '@/i18n';
import { SIZE_LIMIT_MB, type BackupRefused } from './backupFile';
import type { Tally } from './transfer';

const COUNTED = ['entries', 'reflections', 'drafts'] as const;

/** Such as "Added 12 entries, 2 reflections. Changed 1 entry." */
export function importSummary(tallies: Record<(typeof COUNTED)[number], Tally>): string {
    function sentence(outcome: keyof Tally): string[] {
        const counts = COUNTED.filter((list) => tallies[list][outcome] > 0).map((list) =>
            i18n.t(`backup.count.${list}`, { count: tallies[list][outcome] }),
        );
        return counts.length > 0 ? [i18n.t(`backup.${outcome}`, { what: counts.join(', ') })] : [];
    }

    return [...sentence('added'), ...sentence('changed')].join(' ') || i18n.t('backup.nothingNew');
}

export function refusalMessage({ reason, place }: BackupRefused): string {
    return i18n.t(`backup.refusal.${reason}`, {
        limit: SIZE_LIMIT_MB,
        record: place && i18n.t(`backup.record.${place.list}`, { number: place.number }),
        title: place?.title ? ` (“${place.title}”)` : '',
    });
}
