import type { Sky } from '@phaseleaf/astro';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MoonGlyph } from '@/components/moon/MoonGlyph';
import { Masthead } from '@/components/navigation/Masthead';
import { Card, Intro, Loading, Screen, Section, Text } from '@/components/ui';
import { useClock, useNow } from '@/contexts/ClockContext';
import { useMoonDay } from '@/hooks/useMoonDay';
import { useSky } from '@/hooks/useSky';
import { aspectLine, aspectTitle, moonSignLine, retrogradeLine } from '@/services/sky/skyLines';
import { space } from '@/theme';
import { SignMark } from './SignMark';

export function SkyScreen() {
    const { t } = useTranslation();
    const { format } = useClock();
    const now = useNow();
    const sky = useSky();

    return (
        <Screen header={<Masthead />}>
            <Intro title={t('sky.title')} text={format.dayAndTime(now)} />
            {sky ? <SkyCards {...sky} /> : <Loading label={t('common.loading')} />}
        </Screen>
    );
}

function SkyCards({ moonSign, retrogrades, aspects }: Sky) {
    const { t } = useTranslation();
    const { day, openMoon } = useMoonDay(useClock().today);

    return (
        <>
            <Card variant="goldEdged" onPress={openMoon} accessibilityHint={t('day.opensMoon')}>
                <View style={styles.moon}>
                    <MoonGlyph light={day} size={44} />
                    <Text variant="heading" style={styles.moonTitle}>
                        {t('day.moonIn', { sign: moonSign })}
                    </Text>
                    <SignMark sign={moonSign} size={28} />
                </View>
                <Text>{moonSignLine(moonSign)}</Text>
            </Card>
            <Section title={t('sky.retrogrades')}>
                {retrogrades.map((planet) => (
                    <SkyCard
                        key={planet}
                        title={t('sky.retrograde', { planet })}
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

const styles = StyleSheet.create({
    moon: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
    moonTitle: { flex: 1 },
});
