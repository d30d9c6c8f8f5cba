import type { CalendarDate } from '@phaseleaf/astro';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Tappable } from '@/components/ui';
import { corners, gradients, shadows, space } from '@/theme';
import { SHEET_MARGIN } from './Paper';

export const ADD_BUTTON_SIZE = 56;

type Props = { date: CalendarDate };

export function AddButton({ date }: Props) {
    const { t } = useTranslation();

    return (
        <Tappable
            aria-label={t('agenda.add')}
            onPress={() => router.navigate({ pathname: '/entry', params: { date } })}
            style={styles.button}
        >
            <LinearGradient colors={gradients.gold} start={[0, 0]} end={[1, 1]} style={styles.disc}>
                <Icon name="plus" color="onGold" size={26} />
            </LinearGradient>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    button: {
        position: 'absolute',
        right: SHEET_MARGIN + space.md,
        bottom: space.lg + space.md,
        borderRadius: corners.pill,
        boxShadow: shadows.goldGlow,
    },
    disc: {
        width: ADD_BUTTON_SIZE,
        height: ADD_BUTTON_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: corners.pill,
    },
});
