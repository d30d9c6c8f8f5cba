import { useTranslation } from 'react-i18next';
import { Loading, Message } from '@/components/ui';
import { useDiary } from '@/contexts/DiaryContext';

type Props = { status: 'loading' | 'failed' };

/** Stands where the user's own writing will be once it has been read from storage. */
export function NotLoaded({ status }: Props) {
    const { t } = useTranslation();
    const { refresh } = useDiary();

    if (status === 'loading') return <Loading label={t('common.loading')} />;
    return (
        <Message
            icon="alert-circle"
            text={t('common.writingNotRead')}
            action={{ label: t('common.retry'), onPress: refresh }}
        />
    );
}
