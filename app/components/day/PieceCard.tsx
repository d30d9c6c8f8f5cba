import { eclipseAt, type MoonDay } from '@phaseleaf/astro';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CarriedLine } from '@/components/moon/CarriedLine';
import { GoldWash } from '@/components/moon/GoldWash';
import { Card, Icon, Text } from '@/components/ui';
import { useClock } from '@/contexts/ClockContext';
import { useMoonLink } from '@/hooks/useMoonLink';
import { useCarriedLine, useFirstWords } from '@/hooks/useSheetReflection';
import { pieceFor } from '@/services/moon/dayTexts';
import type { FeaturedMoon } from '@/services/moon/featuredMoon';
import { space } from '@/theme';

type Props = { day: MoonDay; featured: FeaturedMoon };

/** The card of a new or full moon day. The head of the sheet has already said which it is. */
export function PieceCard({ day: { signChange }, featured }: Props) {
    const { t } = useTranslation();
    const { format } = useClock();
    const moonLink = useMoonLink(featured);
    const line = useCarriedLine(featured);
    const answer = useFirstWords(featured);
    const { lunation } = featured;
    const piece = pieceFor(lunation);
    const eclipse = eclipseAt(lunation);
    const isAnswered = answer !== null;

    return (
        <Card variant="goldEdged" {...moonLink}>
            <GoldWash />
            <Text variant="label" color="gold">
                {t('day.inSignAt', { sign: lunation.sign, time: format.timeOf(lunation.moment) })}
                {eclipse && ` · ${t(`moon.eclipse.${eclipse}`)}`}
            </Text>
            <Text variant="heading">{piece.title}</Text>
            {!isAnswered && <Text>{piece.questions[0]}</Text>}
            {isAnswered && answer !== '' && <Text>{t('day.quoted', { words: answer })}</Text>}
            {line !== '' && <CarriedLine text={line} />}
            <View style={styles.foot}>
                <View style={styles.action}>
                    {isAnswered && <Icon name="check" color="gold" size={16} />}
                    <Text variant="strong" color="gold" style={styles.actionText}>
                        {isAnswered ? t('day.answered') : t('day.readAndReflect')}
                    </Text>
                    <Icon name="arrow-right" color="gold" size={16} />
                </View>
                {signChange && (
                    <Text variant="small" color="muted">
                        {t(
                            signChange.sign === lunation.sign
                                ? 'day.sign.earlier'
                                : 'day.sign.later',
                            {
                                previousSign: signChange.previousSign,
                                sign: signChange.sign,
                                time: format.timeOf(signChange.moment),
                            },
                        )}
                    </Text>
                )}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    foot: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: space.sm,
    },
    action: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
    actionText: { flexShrink: 1 },
});
