import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Card, Row, Section } from '@/components/ui';
import { usePlace } from '@/hooks/usePlace';

export function PlaceSection() {
    const { t } = useTranslation();
    const { place, isAway } = usePlace();

    function detail() {
        if (!place) return t('place.none');
        return isAway ? t('place.away', { place: place.name }) : place.name;
    }

    return (
        <Section title={t('place.section')}>
            <Card variant="rows">
                <Row
                    icon="map-pin"
                    title={t('place.title')}
                    detail={detail()}
                    onPress={() => router.navigate('/place')}
                />
            </Card>
        </Section>
    );
}
