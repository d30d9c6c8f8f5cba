import { useTranslation } from 'react-i18next';
import { Masthead } from '@/components/navigation/Masthead';
import { Card, Intro, Loading, Screen, Section, Text } from '@/components/ui';
import { useClock, useNow } from '@/contexts/ClockContext';
import { useSky, type Planets } from '@/hooks/useSky';
import { aspectLine, aspectTitle, retrogradeLine } from '@/services/sky/skyLines';
import { MoonSignCard } from './MoonSignCard';

export function SkyScreen() {
    const { t } = useTranslation();
    const { format } = useClock();
    const now = useNow();
    const planets = useSky();

    return (
        <Screen header={<Masthead />}>
            <Intro title={t('sky.title')} text={format.dayAndTime(now)} />
            <MoonSignCard />
            {planets ? <PlanetCards {...planets} /> : <Loading label={t('common.loading')} />}
        </Screen>
    );
}

function PlanetCards({ retrogrades, aspects }: Planets) {
    const { t } = useTranslation();

    return (
        <>
            <Section title={t('sky.retrogrades')}>
                {retrogrades.map(({ planet, stage }) => (
                    <SkyCard
                        key={planet}
                        title={t(`sky.retrograde.${stage}`, { planet })}
                        line={retrogradeLine(planet)}
                    />
                ))}
                {retrogrades.length === 0 && (
                    <SkyCard title={t('sky.noRetrogrades')} line={t('sky.noRetrogradesLine')} />
                )}
            </Section>
            <Section title={t('sky.aspects')}>
                {aspects.map((aspect) => (
                    <SkyCard
                        key={aspect.planets.join()}
                        title={aspectTitle(aspect)}
                        line={aspectLine(aspect)}
                    />
                ))}
                {aspects.length === 0 && <Text color="muted">{t('sky.noAspects')}</Text>}
            </Section>
        </>
    );
}

function SkyCard({ title, line }: { title: string; line: string }) {
    return (
        <Card>
            <Text role="heading" variant="heading">
                {title}
            </Text>
            <Text color="muted">{line}</Text>
        </Card>
    );
}
