import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui';
import { useShowNotice } from '@/contexts/NoticeContext';
import { useShareErrorLog } from '@/hooks/useShareErrorLog';

export function ErrorLogRow() {
    const { t } = useTranslation();
    const share = useShareErrorLog(useShowNotice());

    return (
        <Row
            icon="life-buoy"
            title={t('errorLog.share')}
            detail={t('errorLog.detail')}
            onPress={share}
        />
    );
}
