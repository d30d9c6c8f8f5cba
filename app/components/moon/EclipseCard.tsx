import { eclipseAt, type Lunation } from '@phaseleaf/astro';
import { useTranslation } from 'react-i18next';
import { Card, Text } from '@/components/ui';
import { ECLIPSE_LINES } from '@/content/eclipseLines';

type Props = { lunation: Lunation };

export function EclipseCard({ lunation }: Props) {
    const { t } = useTranslation();
    const eclipse = eclipseAt(lunation);

    if (!eclipse) return null;
    return (
        <Card variant="inset">
            <Text variant="label" color="gold">
                {t(`moon.eclipse.${eclipse}`)}
            </Text>
            <Text>{ECLIPSE_LINES[eclipse]}</Text>
        </Card>
    );
}
