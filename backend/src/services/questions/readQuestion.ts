import { TOPIC_LABELS, type AskRequest, type TopicId } from '@phaseleaf/contract';

import { NO_DATE_LINES } from '../../content/noDateLines';
import { Refusal } from '../refusal';
import { delicateMatterIn } from './delicateMatters';
import { timesIn, undatedEventIn } from './time/mentions';
import type { Asker } from './time/period';
import { searchFor, type Search } from './time/search';
import { titleOf } from './title';
import { isGraveAsAnEnding, isUnsettling, topicOf } from './topic';

export type Question = {
    topicId: TopicId;
    title: string;
    search: Search;
    undatedEvent: string | null;
};

/** Works out what is planned and when, or refuses with the reason why it gets no date. */
export function readQuestion(
    request: Pick<AskRequest, 'text' | 'topicId' | 'windowDays'>,
    asker: Asker,
): Question {
    const matter = delicateMatterIn(request.text);
    if (matter && matter !== 'doubtful') throw noDate(matter);

    const { mentions, rest } = timesIn(request.text, asker);
    const search = searchFor(mentions, asker.today, request.windowDays);
    const title = titleOf(rest);

    if (request.topicId === 'endings' && isGraveAsAnEnding(rest)) throw noDate('self_harm');

    const isTrusted = matter === null && !isUnsettling(request.text);
    const topicId = request.topicId ?? (isTrusted ? topicOf(title) : undefined);
    if (!topicId) throw noDate('topic_required');

    return {
        topicId,
        title: title || TOPIC_LABELS[topicId],
        search,
        undatedEvent: undatedEventIn(rest),
    };
}

function noDate(code: keyof typeof NO_DATE_LINES): Refusal {
    return new Refusal(code, NO_DATE_LINES[code]);
}
