import { unlocks } from '../src';

const FEATURES = ['ask', 'readings', 'houseLine', 'birthTime'] as const;
const expiresAt = '2027-04-01T00:00:00.000Z';

const unlockedAt = (entitlement, moment: string) =>
    FEATURES.filter((feature) => unlocks(entitlement, feature, new Date(moment)));

describe.each([
    ['none', false, [], []],
    ['none', true, ['birthTime'], ['birthTime']],
    ['monthly', false, ['ask', 'readings', 'houseLine'], []],
    ['monthly', true, FEATURES, ['birthTime']],
    ['yearlyMonthly', false, FEATURES, ['birthTime']],
    ['yearlyUpfront', false, FEATURES, ['birthTime']],
])('the plan %s, with the one-time unlock: %s', (plan, birthTimeUnlocked, running, lapsed) => {
    const entitlement = { plan, birthTimeUnlocked, expiresAt: plan === 'none' ? null : expiresAt };

    it(`unlocks [${running}] while it runs`, () => {
        expect(unlockedAt(entitlement, '2027-03-31T23:59:59Z')).toEqual(running);
    });

    it(`unlocks [${lapsed}] once it has lapsed`, () => {
        expect(unlockedAt(entitlement, expiresAt)).toEqual(lapsed);
    });
});
