import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/ServicesContext';
import { useTask } from './useTask';

/** Returns a function that opens the share sheet on the log, or says why it cannot. */
export function useShareErrorLog(showMessage: (text: string) => void) {
    const { t } = useTranslation();
    const { files, logError, readErrorLog } = useServices();

    async function share() {
        const log = await readErrorLog();
        if (log === '') showMessage(t('errorLog.empty'));
        else await files.shareText(log);
    }

    function report(error: unknown) {
        logError(error, 'Could not share the error log');
        showMessage(t('errorLog.shareFailed'));
    }

    return useTask(() => share().catch(report)).run;
}
