import { StyleSheet, View } from 'react-native';
import { colors, corners } from '@/theme';

type Props = { label: string; value: number; max: number };

export function Meter({ label, value, max }: Props) {
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={max}
            aria-valuenow={value}
            style={styles.track}
        >
            <View style={[styles.fill, { width: `${(100 * value) / max}%` }]} />
        </View>
    );
}

const styles = StyleSheet.create({
    track: { height: 4, borderRadius: corners.pill, backgroundColor: colors.chip },
    fill: { height: '100%', borderRadius: corners.pill, backgroundColor: colors.gold },
});
