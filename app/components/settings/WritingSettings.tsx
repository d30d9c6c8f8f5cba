import { useTranslation } from 'react-i18next';
import { Card, Row, Section, Text } from '@/components/ui';
import { useDiary } from '@/contexts/DiaryContext';
import { useBackup } from '@/hooks/useBackup';
import { useObservable } from '@/hooks/useObservable';

export function WritingSettings() {
    const { t } = useTranslation();
    const { exporting, importing } = useBackup();
    const diary = useDiary();
    const entries = useObservable(diary.entries);
    const series = useObservable(diary.series);
    const reflections = useObservable(diary.reflections);
    const unreadable = [entries, series, reflections].flatMap(
        ({ damagedIds }) => damagedIds,
    ).length;

    return (
        <Section title={t('settings.writing')}>
            <Card variant="rows">
                <Row
                    icon="share"
                    title={t('backup.export')}
                    detail={t('backup.exportDetail')}
                    onPress={exporting.run}
                />
                <Row
                    icon="download"
                    title={t('backup.import')}
                    detail={importing.busy ? t('backup.importing') : t('backup.importDetail')}
                    onPress={importing.run}
                />
            </Card>
            {unreadable > 0 && (
                <Text variant="small" color="muted">
                    {t('backup.unreadable', { count: unreadable })}
                </Text>
            )}
        </Section>
    );
}
