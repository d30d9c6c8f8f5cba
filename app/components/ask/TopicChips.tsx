import { TOPIC_IDS, TOPIC_LABELS, type TopicId } from '@phaseleaf/contract';
import { ScrollView, StyleSheet } from 'react-native';
import { Chips } from '@/components/ui';
import { space } from '@/theme';

type Props = { onChoose: (topicId: TopicId) => void };

const optionOf = (value: TopicId) => ({ value, label: TOPIC_LABELS[value] });

/** Every kind of plan, for a question that was not recognised. */
export function TopicChips({ onChoose }: Props) {
    return <Chips options={TOPIC_IDS.map(optionOf)} chosen={null} onChoose={onChoose} />;
}

/** One scrolling line above an answer, which starts with the kind that the answer took. */
export function TopicRow({ taken, onChoose }: Props & { taken: TopicId }) {
    const others = TOPIC_IDS.filter((topicId) => topicId !== taken);

    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.edgeToEdge}
            contentContainerStyle={styles.row}
        >
            <Chips options={[taken, ...others].map(optionOf)} chosen={taken} onChoose={onChoose} />
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    edgeToEdge: { marginHorizontal: -space.lg },
    row: { paddingHorizontal: space.lg },
});
