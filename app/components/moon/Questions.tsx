import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { space } from '@/theme';

type Props = { questions: readonly string[] };

export function Questions({ questions }: Props) {
    return (
        <View role="list" style={styles.list}>
            {questions.map((question, index) => (
                <View key={question} accessible role="listitem" style={styles.item}>
                    <Text variant="heading" color="gold">
                        {index + 1}
                    </Text>
                    <Text variant="thought" style={styles.question}>
                        {question}
                    </Text>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    list: { gap: space.sm },
    item: { flexDirection: 'row', gap: space.md },
    question: { flex: 1 },
});
