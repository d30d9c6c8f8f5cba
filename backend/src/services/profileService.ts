import { castChart } from '@phaseleaf/astro';
import {
    birthProblem,
    type BirthChange,
    type Profile,
    type ProfileUpdate,
} from '@phaseleaf/contract';
import { withChange, type Account, type TestedBirth } from '../entities/account';
import type { Dependencies } from './dependencies';
import { readableAddress } from './emailAddress';
import type { FriendService } from './friendService';
import type { PlanService } from './planService';
import { Refusal } from './refusal';
import { requireBirthData } from './requireBirthData';
import { signedOut } from './sessionService';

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

    function withBirth(account: Account, { risingSign, ...birth }: TestedBirth): Account {
        const problem = birthProblem(birth, clock());
        if (problem) throw new Refusal('invalid_request', problem.message);

        const chart = castChart(birth);
        return { ...account, birth, chart, risingSign: chart.risingSign ?? risingSign ?? null };
    }

    async function save(account: Account, update: ProfileUpdate): Promise<Profile> {
        const { joinInvites, ...birth } = update;
        if (birth.birthTimeSource === 'test') await plans.requireFeature(account, 'birthTime');

        const saved = await accounts.update(account.id, (latest) => withBirth(latest, birth));
        if (!saved) throw signedOut();
        // A first save that is sent again finds the birth data stored, but still lists its invites.
        if (account.birth === null || joinInvites) await friends.acceptWaiting(saved, joinInvites);
        return get(saved);
    }

    async function changeBirth(account: Account, change: BirthChange): Promise<Profile> {
        if (change.birthTimeSource === 'test') await plans.requireFeature(account, 'birthTime');

        const saved = await accounts.update(account.id, (latest) => {
            const current = { ...requireBirthData(latest).birth, risingSign: latest.risingSign };
            const changed = withChange(current, change);
            if (change.birthTimeSource === 'test' && changed.birthTime === null) {
                throw new Refusal(
                    'invalid_request',
                    'The test gives no time for that date and place.',
                );
            }
            return withBirth(latest, changed);
        });
        if (!saved) throw signedOut();
        return get(saved);
    }

    return {
        get,
        save,
        changeBirth,
        exists: (id: string) => accounts.exists(id),
        deleteAccount: (account: Account) => accounts.remove(account),
    };
}
