import { StyleSheet, Text } from 'react-native';
import { runsOf } from '@/services/journal/matching';
import { colors } from '@/theme';

type Props = { text: string; words: string[] };

/** Goes inside a `Text`, whose type it takes, and marks where the searched words stand. */
export function Marked({ text, words }: Props) {
    return runsOf(text, words).map((run, index) =>
        run.isMatch ? (
            <Text key={index} testID="match" style={styles.match}>
                {run.text}
            </Text>
        ) : (
            run.text
        ),
    );
}

const styles = StyleSheet.create({
    match: { color: colors.gold, backgroundColor: colors.goldWash },
});
