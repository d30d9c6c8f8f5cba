import { addDays, moonDay, moonEventsBetween, startOfDay } from '@phaseleaf/astro';
import { createMemoryStorage } from '@phaseleaf/dev-stand-ins/storage';

import { createMoonCache, type MoonCache } from '@/services/moon/moonCache';
import type { KeyValueStorage } from '@/services/ports/keyValueStorage';

// The real ephemeris, watched so that a test can tell a computed month from a stored one.
jest.mock('@phaseleaf/astro', () => {
    const astro = jest.requireActual('@phaseleaf/astro');
    return { ...astro, moonEventsBetween: jest.fn(astro.moonEventsBetween) };
});

const TODAY = '2027-03-18';
const LONDON = 'Europe/London';
const FURTHEST_ZONES = ['Pacific/Kiritimati', 'Pacific/Pago_Pago'];
const KEY = 'moon-events';
const MARCH_2027 = (2027 - 1970) * 12 + 2;

const ephemeris = jest.mocked(moonEventsBetween);
const allEvents = moonEventsBetween(new Date('2026-03-01'), new Date('2028-05-01'));
const todaysMoon = moonDay(TODAY, LONDON, allEvents);

async function filledStorage(): Promise<KeyValueStorage> {
    const storage = createMemoryStorage();
    await createMoonCache(storage).fill(TODAY);
    return storage;
}

async function launch(storage: KeyValueStorage): Promise<MoonCache> {
    ephemeris.mockClear();
    const cache = createMoonCache(storage);
    await cache.load();
    return cache;
}

async function readStored(storage: KeyValueStorage) {
    return JSON.parse((await storage.getItem(KEY)) ?? '{}');
}

function computedMonths(): string[] {
    return ephemeris.mock.calls.map(([from]) => from.toISOString().slice(0, 7));
}

describe('reading', () => {
    it('answers before anything is loaded or filled', () => {
        expect(createMoonCache(createMemoryStorage()).day(TODAY, LONDON)).toEqual(todaysMoon);
    });

    it('needs no ephemeris after a restart, even in another zone', async () => {
        const cache = await launch(await filledStorage());

        expect(cache.day('2027-04-21', 'Australia/Sydney').phaseName).toBe('full');
        expect(cache.day('2027-04-20', 'America/Los_Angeles').phaseName).toBe('full');
        expect(computedMonths()).toEqual([]);
    });

    it.each(FURTHEST_ZONES)('is right for 366 days each way in %s', async (zone) => {
        const cache = await launch(await filledStorage());
        const dates = Array.from({ length: 733 }, (_, index) => addDays(TODAY, index - 366));

        expect(dates.map((date) => cache.day(date, zone))).toEqual(
            dates.map((date) => moonDay(date, zone, allEvents)),
        );
    });

    it.each(FURTHEST_ZONES)('gives every event of a local month in %s, in order', (zone) => {
        const isInMarch = ({ at }: { at: number }) =>
            at >= startOfDay('2027-03-01', zone).getTime() &&
            at < startOfDay('2027-04-01', zone).getTime();

        const events = createMoonCache(createMemoryStorage()).events('2027-03-01', '2027-03-31');

        expect(events.filter(isInMarch)).toEqual(allEvents.filter(isInMarch));
    });

    it('computes a month outside the cache only once', async () => {
        const cache = await launch(await filledStorage());

        cache.day('2031-06-15', LONDON);
        cache.day('2031-06-16', LONDON);

        expect(computedMonths()).toEqual(['2031-06', '2031-07']);
    });
});

describe('filling', () => {
    it('stores the 24 months around today', async () => {
        const cache = await launch(await filledStorage());

        cache.events('2026-03-15', '2028-04-15');

        expect(computedMonths()).toEqual(['2026-03', '2028-04']);
    });

    it('lets the interface run before each month', async () => {
        const cache = await launch(createMemoryStorage());

        const filling = cache.fill(TODAY);
        expect(computedMonths()).toHaveLength(0);
        await new Promise((resolve) => setTimeout(resolve, 0));
        expect(computedMonths()).toHaveLength(1);

        await filling;
    });

    it('swaps the oldest month for a new one a month later', async () => {
        const storage = await filledStorage();
        const cache = await launch(storage);

        await cache.fill('2027-04-18');

        expect(computedMonths()).toEqual(['2028-04']);
        expect(Object.keys(await readStored(storage))).toHaveLength(24);
    });

    it('writes nothing when every month is there', async () => {
        const setItem = jest.fn();
        const cache = await launch({ ...(await filledStorage()), setItem });

        await cache.fill(TODAY);

        expect(setItem).not.toHaveBeenCalled();
    });
});

describe('with damaged or failing storage', () => {
    it.each([
        `{"${MARCH_2027}":{"eve`,
        'null',
        '7',
        `{"${MARCH_2027}":null}`,
        `{"${MARCH_2027}":{"events":[]}}`,
    ])('is right when it holds %s', async (text) => {
        const storage = createMemoryStorage();
        await storage.setItem(KEY, text);
        const cache = await launch(storage);

        expect(cache.day(TODAY, LONDON)).toEqual(todaysMoon);
    });

    it('repairs just the month that lost an event', async () => {
        const storage = await filledStorage();
        const intact = await readStored(storage);
        const damaged = await readStored(storage);
        damaged[MARCH_2027].events.pop();
        await storage.setItem(KEY, JSON.stringify(damaged));
        const cache = await launch(storage);

        await cache.fill(TODAY);

        expect(computedMonths()).toEqual(['2027-03']);
        expect(await readStored(storage)).toEqual(intact);
    });

    it('is right when the read fails', async () => {
        const getItem = jest.fn().mockRejectedValue(new Error('Unreadable'));
        const cache = await launch({ ...createMemoryStorage(), getItem });

        expect(cache.day(TODAY, LONDON)).toEqual(todaysMoon);
    });

    it('tries a failed write again on the next fill', async () => {
        const setItem = jest.fn().mockRejectedValue(new Error('Disk full'));
        const cache = await launch({ ...createMemoryStorage(), setItem });

        await cache.fill(TODAY);
        await cache.fill(TODAY);

        expect(setItem).toHaveBeenCalledTimes(2);
    });
});
