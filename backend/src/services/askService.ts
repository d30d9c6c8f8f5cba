import { DAY_MS, localDate, localTime } from '@phaseleaf/astro';
import { ASKS_A_DAY, harmIn, type AskAnswer, type AskRequest } from '@phaseleaf/contract';
import { NO_DATE_LINES } from '../content/noDateLines';
import type { Account } from '../entities/account';
import { findBestDay } from './astrology/bestDay';
import { isMedical } from './astrology/topics';
import type { Dependencies } from './dependencies';
import type { PlanService } from './planService';
import type { Quota, QuotaService } from './quotaService';
import { Refusal } from './refusal';
import { requireBirthData } from './requireBirthData';

const KEPT_MS = 30 * DAY_MS;

function askQuota(zone: string, now: Date): Quota {
    return {
        name: 'asks',
        max: ASKS_A_DAY,
        periodMs: DAY_MS,
        refusal(renewsAt) {
            const day = localDate(renewsAt, zone) === localDate(now, zone) ? 'today' : 'tomorrow';
            return new Refusal(
                'ask_limit',
                `You have used all ${ASKS_A_DAY} asks for the day. You can ask again ${day} at ${localTime(renewsAt, zone)}.`,
            );
        },
    };
}

export function createAskService(
    { repositories: { asks }, clock }: Dependencies,
    plans: PlanService,
    quotas: QuotaService,
) {
    return {
        async answer(account: Account, { text, windowDays, zone }: AskRequest): Promise<AskAnswer> {
            // This comes first, so that someone whose plan has lapsed is still told where to find help.
            const harm = harmIn(text);
            if (harm) throw new Refusal(harm, NO_DATE_LINES[harm]);

            await plans.requireFeature(account, 'ask');
            const { chart } = requireBirthData(account);
            if (isMedical(text))
                throw new Refusal('medical_request', NO_DATE_LINES.medical_request);

            const now = clock();
            return quotas.spendOn(askQuota(zone, now), account.email, async () => {
                const answer = findBestDay({ text, windowDays, zone, chart, now });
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
