import type { CalendarDate } from '@phaseleaf/astro';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MoonGlyph } from '@/components/moon/MoonGlyph';
import { Icon, Text } from '@/components/ui';
import { useClock } from '@/contexts/ClockContext';
import { pieceFor } from '@/services/moon/dayTexts';
import { QUARTER_LIGHT } from '@/services/moon/moonShape';
import type { Reflection } from '@/services/moon/reflections';
import { fonts } from '@/theme';
import { JournalCard, PICTURE_SIZE } from './JournalCard';
import { Marked } from './Marked';

type Props = { reflection: Reflection; date: CalendarDate; words: string[] };

export function ReflectionCard({ reflection, date, words }: Props) {
    const { t } = useTranslation();
    const { format } = useClock();
    const { id, kind, sign, moment, text, line } = reflection;

    const head = (
        <>
            <Text variant="prose" style={styles.title}>
                {pieceFor({ id, kind, sign, moment: new Date(moment) }).title}
            </Text>
            <Text variant="small" color="muted">
                {t(`lunation.${kind}`, { sign })} · {format.shortDate(date)}
            </Text>
        </>
    );
    const carriedLine = line !== '' && (
        <Text variant="thought" color="gold">
            <Icon name="feather" color="gold" size={14} /> <Marked text={line} words={words} />
        </Text>
    );

    return (
        <JournalCard
            picture={<MoonGlyph light={QUARTER_LIGHT[kind]} size={PICTURE_SIZE} />}
            head={head}
            text={text}
            words={words}
            foot={carriedLine}
            onPress={() => router.push(`/moon/${id}`)}
        />
    );
}

const styles = StyleSheet.create({
    title: { fontFamily: fonts.serif },
});
