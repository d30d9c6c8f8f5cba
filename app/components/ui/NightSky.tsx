import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, gradients } from '@/theme';

/** All in the side margins, so that none lies behind text. */
const STARS: ViewStyle[] = [
    { top: '5%', right: 11, opacity: 0.5 },
    { top: '9%', left: 7, opacity: 0.3 },
    { top: '24%', left: 4, opacity: 0.45 },
    { top: '33%', right: 6, opacity: 0.3 },
    { top: '47%', left: 9, opacity: 0.2 },
    { top: '62%', right: 4, opacity: 0.4 },
    { top: '71%', left: 5, opacity: 0.3 },
    { top: '86%', right: 9, opacity: 0.25 },
];

export function NightSky() {
    return (
        <LinearGradient
            colors={gradients.ground}
            start={[0.2, 0]}
            end={[0.5, 0.4]}
            style={StyleSheet.absoluteFill}
        >
            {STARS.map((star, index) => (
                <View key={index} style={[styles.star, star]} />
            ))}
        </LinearGradient>
    );
}

const styles = StyleSheet.create({
    star: {
        position: 'absolute',
        width: 2,
        height: 2,
        borderRadius: 1,
        backgroundColor: colors.text,
    },
});
