import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SheetRow } from '@/components/day/SheetRow';
import { Icon, Tappable, Text } from '@/components/ui';
import { useClock } from '@/contexts/ClockContext';
import { useDiary } from '@/contexts/DiaryContext';
import { useLeftoversList } from '@/contexts/LeftoversContext';
import { usePad } from '@/contexts/PadContext';
import { useListSelector } from '@/hooks/useSelector';
import { leftovers } from '@/services/entries/leftovers';
import { space } from '@/theme';
import { AgendaHeading } from './AgendaHeading';
import { LeftoverList } from './LeftoverList';

const ROW_ID = 'leftovers';

/** The heading of today's agenda, which counts the to-dos left from earlier days and opens them. */
export function Leftovers() {
    const { t } = useTranslation();
    const { today } = useClock();
    const todos = useListSelector(useDiary().entries, (entries) => leftovers(entries, today));
    const { openedWith, open, close } = useLeftoversList();
    const { rowToShow } = usePad();
    const isOpen = openedWith !== undefined;

    function openInView() {
        open(todos);
        rowToShow.set(ROW_ID);
    }

    if (todos.length === 0) return <AgendaHeading title={t('agenda.heading')} />;
    return (
        <SheetRow id={ROW_ID}>
            <AgendaHeading title={t('agenda.heading')}>
                <Tappable
                    aria-expanded={isOpen}
                    onPress={isOpen ? close : openInView}
                    style={styles.toggle}
                >
                    <Text variant="smallStrong" color="lavender" style={styles.count}>
                        {t('leftovers.count', { count: todos.length })}
                    </Text>
                    <Icon
                        name={isOpen ? 'chevron-up' : 'chevron-down'}
                        color="lavender"
                        size={16}
                    />
                </Tappable>
            </AgendaHeading>
            {isOpen && <LeftoverList todos={todos} openedWith={openedWith} />}
        </SheetRow>
    );
}

const styles = StyleSheet.create({
    // The touch target reaches into the space around the heading, so it pushes no line off the sheet.
    toggle: {
        flexDirection: 'row',
        alignItems: 'center',
        flexShrink: 1,
        gap: space.sm,
        paddingVertical: space.md,
        marginVertical: -space.md,
    },
    count: { flexShrink: 1, textAlign: 'right' },
});
