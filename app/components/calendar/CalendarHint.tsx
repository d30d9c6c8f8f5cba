import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { useDiary } from '@/contexts/DiaryContext';
import { useObservable } from '@/hooks/useObservable';
import { space } from '@/theme';

type Props = { entryId: string };

/** Says what saving this appointment will do in the phone's calendar. */
export function CalendarHint({ entryId }: Props) {
    const { t } = useTranslation();
    const { calendarView, links } = useDiary();
    const { permission, defaultName } = useObservable(calendarView);
    const link = useObservable(links).byId(entryId);

    function situation() {
        if (permission !== 'granted') return permission;
        if (link?.eventId) return link.state;
        return defaultName === null ? 'noCalendar' : 'named';
    }

    return (
        <View style={styles.hint}>
            <Icon name="calendar" size={14} />
            <Text variant="small" color="muted" style={styles.text}>
                {t(`calendar.hint.${situation()}`, { name: defaultName })}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    hint: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        paddingHorizontal: space.xs,
    },
    text: { flex: 1 },
});
