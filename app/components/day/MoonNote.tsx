import type { Lunation, MoonDay } from '@phaseleaf/astro';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Text } from '@/components/ui';
import { useClock } from '@/contexts/ClockContext';
import { pieceFor, signNoteFor } from '@/services/moon/dayTexts';
import { gradients, space } from '@/theme';

type Props = { day: MoonDay; onPress: () => void };

export function SignNoteCard({ day, onPress }: Props) {
    const { t } = useTranslation();
    const signLine = useSignLine(day);

    return (
        <Card variant="inset" onPress={onPress} accessibilityHint={t('day.opensMoon')}>
            <View style={styles.line}>
                <Text variant="label" color="lavender" style={styles.label}>
                    {signLine}
                </Text>
                <Icon name="chevron-right" size={16} />
            </View>
            <Text>{signNoteFor(day)}</Text>
        </Card>
    );
}

export function PieceCard({ day, lunation, onPress }: Props & { lunation: Lunation }) {
    const { t } = useTranslation();
    const { format } = useClock();
    const signLine = useSignLine(day);
    const piece = pieceFor(lunation);
    const { sign } = lunation;

    return (
        <Card variant="goldEdged" onPress={onPress}>
            <LinearGradient
                colors={gradients.goldWash}
                start={[0, 0]}
                end={[0.6, 0.8]}
                style={StyleSheet.absoluteFill}
            />
            <Text variant="label" color="gold">
                {/* A full moon's time already stands in the countdown. */}
                {lunation.kind === 'full'
                    ? t('lunation.full', { sign })
                    : t('day.newMoonAt', { sign, time: format.timeOf(lunation.moment) })}
            </Text>
            <Text variant="heading">{piece.title}</Text>
            <Text numberOfLines={2}>{piece.text}</Text>
            {day.signChange && (
                <Text variant="small" color="muted">
                    {signLine}
                </Text>
            )}
            <View style={styles.line}>
                <Text variant="strong" color="gold" style={styles.link}>
                    {t('day.readAndReflect')}
                </Text>
                <Icon name="arrow-right" color="gold" size={16} />
            </View>
        </Card>
    );
}

function useSignLine({ moonSign: sign, signChange }: MoonDay): string {
    const { t } = useTranslation();
    const { format } = useClock();

    if (!signChange) return t('day.moonIn', { sign });
    const time = format.timeOf(signChange.moment);
    return signChange.sign === sign
        ? t('day.moonInFrom', { sign, time })
        : t('day.moonInThen', { sign, next: signChange.sign, time });
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    label: { flex: 1 },
    link: { flexShrink: 1 },
});
