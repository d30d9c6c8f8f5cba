import { useTranslation } from 'react-i18next';
import { useTell } from '@/contexts/NoticeContext';

/** Returns the handler for a small change that storage refused. */
export function useReportUnsaved() {
    const { t } = useTranslation();
    const tell = useTell();
    return () => tell(t('common.changeNotSaved'));
}
