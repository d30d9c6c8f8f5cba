import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { gradients } from '@/theme';

/** Moonlight across the corner of a gold-edged card. */
export function GoldWash() {
    return (
        <LinearGradient
            colors={gradients.goldWash}
            start={[0, 0]}
            end={[0.6, 0.8]}
            style={StyleSheet.absoluteFill}
        />
    );
}
