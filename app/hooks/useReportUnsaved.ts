import { useTranslation } from 'react-i18next';
import { useShowNotice } from '@/contexts/NoticeContext';

/** Returns the handler for a small change that storage refused. */
export function useReportUnsaved() {
    const { t } = useTranslation();
    const showNotice = useShowNotice();
    return () => showNotice(t('common.changeNotSaved'));
}
