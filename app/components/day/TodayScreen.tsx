import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { FixedScreen } from '@/components/ui';
import { Pad } from './Pad';
import { PadMasthead } from './PadMasthead';

export function TodayScreen() {
    return (
        <FixedScreen header={<PadMasthead />}>
            {/* It measures from its parent, which therefore has to start at the top of the screen. */}
            <KeyboardAvoidingView behavior="padding" style={styles.aboveKeyboard}>
                <Pad />
            </KeyboardAvoidingView>
        </FixedScreen>
    );
}

const styles = StyleSheet.create({
    aboveKeyboard: { flex: 1 },
});
