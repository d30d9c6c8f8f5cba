import { castChart } from '@phaseleaf/astro';
import { birthProblem, type Profile, type ProfileUpdate } from '@phaseleaf/contract';
import type { Account } from '../entities/account';
import type { Dependencies } from './dependencies';
import { readableAddress } from './emailAddress';
import type { FriendService } from './friendService';
import type { PlanService } from './planService';
import { Refusal } from './refusal';

const NO_BIRTH_DATA = {
    birthDate: null,
    birthTime: null,
    birthTimeSource: 'none',
    birthPlace: null,
} as const;

export function createProfileService(
    { repositories: { accounts }, clock }: Dependencies,
    plans: PlanService,
    friends: FriendService,
) {
    async function get(account: Account): Promise<Profile> {
        return {
            ...(account.birth ?? NO_BIRTH_DATA),
            userId: account.id,
            email: readableAddress(account.email),
            risingSign: account.risingSign,
            entitlement: await plans.entitlementOf(account),
        };
    }

    async function save(account: Account, update: ProfileUpdate): Promise<Profile> {
        const { risingSign: testedSign, joinInvites, ...birth } = update;
        const problem = birthProblem(birth, clock());
        if (problem) throw new Refusal('invalid_request', problem.message);
        if (birth.birthTimeSource === 'test') await plans.requireFeature(account, 'birthTime');

        const chart = castChart(birth);
        const risingSign = chart.risingSign ?? testedSign ?? null;
        const saved = { ...account, birth, chart, risingSign };
        await accounts.update(saved);
        // A first save that is sent again finds the birth data stored, but still lists its invites.
        if (account.birth === null || joinInvites) await friends.acceptWaiting(saved, joinInvites);
        return get(saved);
    }

    return { get, save, deleteAccount: (account: Account) => accounts.remove(account) };
}
