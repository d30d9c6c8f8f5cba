import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Message, Screen } from '@/components/ui';

type Props = { text?: string };

export function MissingScreen({ text }: Props) {
    const { t } = useTranslation();

    return (
        <Screen>
            <Message
                icon="compass"
                text={text ?? t('common.notFound')}
                action={{ label: t('common.toToday'), onPress: () => router.dismissTo('/') }}
            />
        </Screen>
    );
}
