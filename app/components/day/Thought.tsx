import type { CalendarDate } from '@phaseleaf/astro';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Tappable, Text } from '@/components/ui';
import { useClock } from '@/contexts/ClockContext';
import { useShowNotice } from '@/contexts/NoticeContext';
import { useServices } from '@/contexts/ServicesContext';
import { thoughtFor } from '@/services/moon/dayTexts';

/** Spaces that do not break, so that the icon never stands alone on a line. */
const BEFORE_ICON = '\u00a0\u00a0';

type Props = { date: CalendarDate };

export function Thought({ date }: Props) {
    const { t } = useTranslation();
    const { format } = useClock();
    const { files, logError } = useServices();
    const showNotice = useShowNotice();
    const thought = thoughtFor(date);

    async function share() {
        try {
            await files.shareText(t('thought.shared', { thought, date: format.fullDate(date) }));
        } catch (error) {
            logError(error, 'The thought could not be shared');
            showNotice(t('thought.notShared'));
        }
    }

    return (
        <Tappable
            aria-label={t('thought.spoken', { thought })}
            onPress={share}
            style={styles.thought}
        >
            <Text variant="thought">
                <Text variant="thought">{thought}</Text>
                {BEFORE_ICON}
                <Icon name="share" size={15} />
            </Text>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    thought: { justifyContent: 'center' },
});
