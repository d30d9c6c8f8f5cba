import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FeaturedMoonLine } from '@/components/moon/FeaturedMoonLine';
import { MoonGlyph } from '@/components/moon/MoonGlyph';
import { Card, Text } from '@/components/ui';
import { useClock, useNow } from '@/contexts/ClockContext';
import { useMoonDay } from '@/hooks/useMoonDay';
import { useMoonLink } from '@/hooks/useMoonLink';
import { moonSignLine } from '@/services/sky/skyLines';
import { space } from '@/theme';
import { SignMark } from './SignMark';

/** The sign of this minute. It is read from today's sheet, so that the two cannot disagree. */
export function MoonSignCard() {
    const { t } = useTranslation();
    const { today, format } = useClock();
    const now = useNow();
    const { day, featured } = useMoonDay(today);
    const moonLink = useMoonLink(featured);
    const change = day.signChange;
    const isBeforeChange = change !== null && now < change.moment;
    const sign = isBeforeChange ? change.previousSign : (change?.sign ?? day.moonSign);

    return (
        <Card variant="goldEdged" {...moonLink}>
            <View style={styles.head}>
                <MoonGlyph light={day} size={44} />
                <View style={styles.titles}>
                    <Text variant="heading">{t('sky.moonIn', { sign })}</Text>
                    {change && (
                        <Text variant="small" color="muted">
                            {t(isBeforeChange ? 'sky.beforeChange' : 'sky.afterChange', {
                                previousSign: change.previousSign,
                                sign: change.sign,
                                time: format.timeOf(change.moment),
                            })}
                        </Text>
                    )}
                </View>
                <SignMark sign={sign} size={28} />
            </View>
            <Text>{moonSignLine(sign)}</Text>
            <FeaturedMoonLine featured={featured} />
        </Card>
    );
}

const styles = StyleSheet.create({
    head: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
    titles: { flex: 1 },
});
