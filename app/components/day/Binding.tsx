import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { colors, gradients, space } from '@/theme';
import { Perforation, SHEET_MARGIN } from './Paper';

/** The gold bar, and the stubs of the sheets that were torn from it. */
export function Binding() {
    return (
        <View style={styles.binding}>
            <LinearGradient colors={gradients.gold} start={[0, 0]} end={[1, 0]} style={styles.bar}>
                <View style={styles.rivet} />
                <View style={styles.rivet} />
            </LinearGradient>
            <View style={styles.stub}>
                <Perforation edge="bottom" />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    binding: { marginHorizontal: SHEET_MARGIN },
    bar: {
        height: 18,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-around',
        borderTopLeftRadius: space.md,
        borderTopRightRadius: space.md,
    },
    rivet: { width: 7, height: 7, borderRadius: 4, backgroundColor: colors.rivet },
    stub: { height: 10, backgroundColor: colors.stub },
});
