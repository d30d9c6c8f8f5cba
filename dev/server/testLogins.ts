import { castChart, DAY_MS } from '@phaseleaf/astro';
import type { BirthData } from '@phaseleaf/backend/src/entities/account';
import type { Repositories } from '@phaseleaf/backend/src/repositories/repositories';
import type { ProductId } from '@phaseleaf/contract';

type TestLogin = { email: string; birth: BirthData; plan?: { productId: ProductId; days: number } };

export const TEST_LOGINS: TestLogin[] = [
    {
        email: 'free@phaseleaf.test',
        birth: {
            birthDate: '1990-07-15',
            birthTime: '07:15',
            birthTimeSource: 'known',
            birthPlace: { name: 'Berlin, Germany', lat: 52.52, lon: 13.41, tz: 'Europe/Berlin' },
        },
    },
    {
        email: 'monthly@phaseleaf.test',
        birth: {
            birthDate: '1985-03-02',
            birthTime: '21:40',
            birthTimeSource: 'known',
            birthPlace: { name: 'Lisbon, Portugal', lat: 38.72, lon: -9.13, tz: 'Europe/Lisbon' },
        },
        plan: { productId: 'monthly', days: 31 },
    },
    {
        email: 'yearly@phaseleaf.test',
        birth: {
            birthDate: '1997-11-23',
            birthTime: '13:05',
            birthTimeSource: 'known',
            birthPlace: { name: 'Lima, Peru', lat: -12.04, lon: -77.03, tz: 'America/Lima' },
        },
        plan: { productId: 'yearlyUpfront', days: 366 },
    },
];

/** Renews the plans on every run, and keeps birth data that has been edited since the first. */
export async function seedTestLogins({ accounts, purchases }: Repositories): Promise<void> {
    for (const { email, birth, plan } of TEST_LOGINS) {
        const account = await accounts.findOrCreate(email);
        if (account.birth === null) {
            const chart = castChart(birth);
            const { risingSign } = chart;
            await accounts.update(account.id, () => ({ ...account, birth, chart, risingSign }));
        }
        if (plan) {
            await purchases.claim(account.id, {
                purchaseId: `test-login-${plan.productId}`,
                productId: plan.productId,
                expiresAt: new Date(Date.now() + plan.days * DAY_MS),
            });
        }
    }
}
