import type { TopicId } from '@phaseleaf/contract';
import { ActionTrouble } from '@/components/feedback/ServerTrouble';
import { Card, Text } from '@/components/ui';
import { useAnnounce } from '@/hooks/useAnnounce';
import { isRefusal } from '@/services/api/request';
import { SupportCard } from './SupportCard';
import { TopicChips } from './TopicChips';

type Props = { error: unknown; onChooseTopic: (topicId: TopicId) => void; onRetry: () => void };

/** Why a question got no date. Only a real failure looks like an error. */
export function NoDate({ error, onChooseTopic, onRetry }: Props) {
    if (isRefusal(error, 'self_harm')) return <SupportCard harm="self_harm" />;
    if (isRefusal(error, 'violence')) return <SupportCard harm="violence" />;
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
