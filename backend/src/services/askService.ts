import { DAY_MS, localDate } from '@phaseleaf/astro';
import {
    ASKS_A_DAY,
    harmIn,
    TOPIC_LABELS,
    type AskAnswer,
    type AskRequest,
} from '@phaseleaf/contract';
import { NO_DATE_LINES } from '../content/noDateLines';
import type { Account } from '../entities/account';
import { findBestDays, type OfferedDay } from './astrology/bestDay';
import { clockTime, type WallClock } from './astrology/wording';
import type { Dependencies } from './dependencies';
import type { PlanService } from './planService';
import { readQuestion, type Question } from './questions/readQuestion';
import type { Quota, QuotaService } from './quotaService';
import type { ReadingService } from './readingService';
import { Refusal } from './refusal';
import { requireBirthData } from './requireBirthData';

const KEPT_MS = 30 * DAY_MS;

export function createAskService(
    { repositories: { asks }, clock }: Dependencies,
    plans: PlanService,
    quotas: QuotaService,
    readings: ReadingService,
) {
    return {
        async answer(account: Account, request: AskRequest): Promise<AskAnswer> {
            const { text, windowDays, zone, uses24Hours } = request;

            // This comes first, so that someone whose plan has lapsed is still told where to find help.
            const harm = harmIn(text);
            if (harm) throw new Refusal(harm, NO_DATE_LINES[harm]);

            await plans.requireFeature(account, 'ask');
            const { birth, chart } = requireBirthData(account);
            const now = clock();
            const today = localDate(now, zone);
            const question = readQuestion(request, { today, zone, birthDate: birth.birthDate });

            return quotas.spendOn(askQuota(request, now), account.email, async () => {
                const days = findBestDays({
                    topicId: question.topicId,
                    dates: question.search.dates,
                    toldGentleDays: await readings.toldGentleDays(account),
                    chart,
                    now,
                    zone,
                    uses24Hours,
                });
                const answer = answerOf(question, days);
                await asks.add({
                    accountId: account.id,
                    text,
                    windowDays,
                    answer,
                    createdAt: now,
                    expiresAt: new Date(now.getTime() + KEPT_MS),
                });
                return answer;
            });
        },
    };
}

function answerOf(question: Question, [best, ...others]: OfferedDay[]): AskAnswer {
    const { topicId, title, search, undatedEvent } = question;
    return {
        topicId,
        topic: TOPIC_LABELS[topicId],
        title,
        from: search.dates[0],
        to: search.dates[search.dates.length - 1],
        searched: search.description,
        usesWindow: search.usesWindow,
        undatedEvent,
        best: best.date,
        reasons: best.reasons,
        alternatives: others.map(({ date }) => date),
        alternativeReasons: Object.fromEntries(others.map(({ date, reasons }) => [date, reasons])),
    };
}

function askQuota(wallClock: WallClock, now: Date): Quota {
    const { zone } = wallClock;
    return {
        name: 'asks',
        max: ASKS_A_DAY,
        periodMs: DAY_MS,
        refusal(renewsAt) {
            const day = localDate(renewsAt, zone) === localDate(now, zone) ? 'today' : 'tomorrow';
            return new Refusal(
                'ask_limit',
                `You have used all ${ASKS_A_DAY} asks for the day. You can ask again ${day} at ${clockTime(renewsAt, wallClock)}.`,
            );
        },
    };
}
