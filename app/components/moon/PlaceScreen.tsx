import { useTranslation } from 'react-i18next';
import { PlaceField } from '@/components/birth/PlaceField';
import { StackBar } from '@/components/navigation/StackBar';
import { Button, Card, Row, Screen, Text } from '@/components/ui';
import { useDiary } from '@/contexts/DiaryContext';
import { useFullProfile } from '@/contexts/ProfileContext';
import { useGoBack } from '@/hooks/useGoBack';
import { usePlace } from '@/hooks/usePlace';
import { useReportUnsaved } from '@/hooks/useReportUnsaved';
import type { Place } from '@/services/moon/place';

export function PlaceScreen() {
    const { t } = useTranslation();
    const diary = useDiary();
    const { place } = usePlace();
    const { birthPlace } = useFullProfile();
    const goBack = useGoBack();
    const reportUnsaved = useReportUnsaved();

    const choose = (chosen: Place | null) =>
        diary.place.update(() => chosen).then(goBack, reportUnsaved);

    return (
        <Screen header={<StackBar title={t('place.title')} />}>
            <Text color="muted">{t('place.intro')}</Text>
            <PlaceField
                label={t('place.search')}
                noMatchText={t('place.noMatch')}
                place={null}
                onChange={(found) => found && choose(found)}
            />
            <Card variant="rows">
                {place && <Row icon="check" title={t('place.chosen')} detail={place.name} />}
                {place?.name !== birthPlace.name && (
                    <Row
                        icon="home"
                        title={t('place.useBirthplace')}
                        detail={birthPlace.name}
                        onPress={() => choose(birthPlace)}
                    />
                )}
            </Card>
            {place && (
                <Button variant="plain" label={t('place.remove')} onPress={() => choose(null)} />
            )}
        </Screen>
    );
}
