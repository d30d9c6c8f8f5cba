import { adjacentLunationId, type Lunation } from '@phaseleaf/astro';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Card, Text } from '@/components/ui';
import { useDiary } from '@/contexts/DiaryContext';
import { useObservable } from '@/hooks/useObservable';

type Props = { fullMoon: Lunation };

export function NewMoonEcho({ fullMoon }: Props) {
    const { t } = useTranslation();
    const earlier = useObservable(useDiary().reflections).byId(adjacentLunationId(fullMoon, -1));

    if (!earlier) return null;
    return (
        <Card variant="inset" onPress={() => router.push(`/moon/${earlier.id}`)}>
            <Text variant="label" color="lavender">
                {t('moon.atNewMoon')}
            </Text>
            <Text variant="thought" numberOfLines={8}>
                {earlier.text}
            </Text>
        </Card>
    );
}
