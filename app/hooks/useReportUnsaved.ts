import { useTranslation } from 'react-i18next';
import { useShowNotice } from '@/contexts/NoticeContext';
import { useServices } from '@/contexts/ServicesContext';

/** Returns the handler for a small change that storage refused. */
export function useReportUnsaved() {
    const { t } = useTranslation();
    const showNotice = useShowNotice();
    const { logError } = useServices();

    return (error: unknown) => {
        logError(error, 'A change could not be stored');
        showNotice(t('common.changeNotSaved'));
    };
}
