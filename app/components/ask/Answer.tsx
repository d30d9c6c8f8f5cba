import type { AskAnswer, TopicId } from '@phaseleaf/contract';
import { useTranslation } from 'react-i18next';
import { Section, Text } from '@/components/ui';
import { useClock } from '@/contexts/ClockContext';
import { useAnnounce } from '@/hooks/useAnnounce';
import { DayCard } from './DayCard';
import { TopicRow } from './TopicChips';

type Props = { question: string; answer: AskAnswer; onChooseTopic: (topicId: TopicId) => void };

export function Answer({ question, answer, onChooseTopic }: Props) {
    const { t } = useTranslation();
    const { format } = useClock();
    const { title, best, reasons, alternatives, searched, undatedEvent } = answer;
    const hasAlternatives = alternatives.length > 0;
    const label = hasAlternatives ? t('ask.bestDay') : t('ask.onlyDay');
    useAnnounce(`${label}: ${format.day(best)}`);

    return (
        <>
            <Section title={t('ask.topic')}>
                <TopicRow taken={answer.topicId} onChoose={onChooseTopic} />
            </Section>
            <Text color="muted">
                {undatedEvent
                    ? t('ask.searchedWithout', { searched, undatedEvent })
                    : t('ask.searched', { searched })}
            </Text>
            <DayCard label={label} day={{ question, title, date: best, reasons }} />
            {hasAlternatives && (
                <Section title={t('ask.alternatives')}>
                    {alternatives.map((date) => (
                        <DayCard
                            key={date}
                            day={{
                                question,
                                title,
                                date,
                                reasons: answer.alternativeReasons[date],
                            }}
                        />
                    ))}
                </Section>
            )}
        </>
    );
}
