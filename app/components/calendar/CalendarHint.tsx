import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { useCalendars, useLinkState } from '@/hooks/useCalendar';
import { awaitsEvent } from '@/services/calendar/links';
import { space } from '@/theme';

type Props = { entryId: string };

/** Says what saving this appointment will do in the phone's calendar. */
export function CalendarHint({ entryId }: Props) {
    const { t } = useTranslation();
    const { permission, target } = useCalendars();
    const state = useLinkState(entryId) ?? 'new';

    function situation() {
        if (permission !== 'granted') return permission;
        if (state === 'imported') return 'linked';
        if (!awaitsEvent(state)) return state;
        return target ? 'named' : 'noCalendar';
    }

    return (
        <View style={styles.hint}>
            <Icon name="calendar" size={14} />
            <Text variant="small" color="muted" style={styles.text}>
                {t(`calendar.hint.${situation()}`, { name: target?.name })}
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
