import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';

export function JournalButton() {
    const { t } = useTranslation();

    return (
        <Button
            variant="round"
            icon="book-open"
            label={t('journal.title')}
            onPress={() => router.navigate('/journal')}
        />
    );
}
