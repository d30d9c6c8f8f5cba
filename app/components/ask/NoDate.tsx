import type { TopicId } from '@phaseleaf/contract';
import { ActionTrouble } from '@/components/feedback/ServerTrouble';
import { Card, Text } from '@/components/ui';
import { useAnnounce } from '@/hooks/useAnnounce';
import { isRefusal } from '@/services/api/request';
import { TopicChips } from './TopicChips';

type Props = { error: unknown; onChooseTopic: (topicId: TopicId) => void; onRetry: () => void };

/** Why a question got no date. Only a real failure looks like an error. */
export function NoDate({ error, onChooseTopic, onRetry }: Props) {
    if (isRefusal(error, 'topic_required')) {
        return (
            <>
                <Reply text={error.message} />
                <TopicChips onChoose={onChooseTopic} />
            </>
        );
    }
    if (
        isRefusal(
            error,
            'medical_request',
            'bereavement',
            'time_unclear',
            'time_past',
            'time_too_far',
        )
    ) {
        return <Reply text={error.message} />;
    }
    return <ActionTrouble error={error} onRetry={onRetry} />;
}

function Reply({ text }: { text: string }) {
    useAnnounce(text);

    return (
        <Card>
            <Text variant="prose">{text}</Text>
        </Card>
    );
}
