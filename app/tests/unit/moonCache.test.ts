import { addDays, moonDay, moonEventsBetween, startOfDay } from '@phaseleaf/astro';
import { createMemoryStorage } from '@phaseleaf/dev-stand-ins/storage';
import { createMoonCache } from '@/services/moon/moonCache';
import { createMoonStore } from '@/services/moon/moonStore';
import releasedPhone from '../fixtures/format-1/phone.json';
import { allowLogged, logError } from '../support/errorLog';

// The real ephemeris, watched so that a test can tell a computed day from a stored one.
jest.mock('@phaseleaf/astro', () => {
    const astro = jest.requireActual('@phaseleaf/astro');
    return { ...astro, moonEventsBetween: jest.fn(astro.moonEventsBetween) };
});

const TODAY = '2027-03-18';
const LONDON = 'Europe/London';
const FURTHEST_ZONES = ['Pacific/Kiritimati', 'Etc/GMT+12'];
const KEY = 'moon-events';
const SHEETS = Array.from({ length: 733 }, (_, index) => addDays(TODAY, index - 366));

const ephemeris = jest.mocked(moonEventsBetween);
const allEvents = moonEventsBetween(new Date('2026-03-01'), new Date('2028-05-01'));
const todaysMoon = moonDay(TODAY, LONDON, allEvents);

async function launch(storage) {
    ephemeris.mockClear();
    const cache = createMoonCache();
    const store = createMoonStore({ storage, logError }, cache);
    await store.load();
    return { ...cache, ...store };
}

async function storageHolding(text: string) {
    const storage = createMemoryStorage();
    await storage.setItem(KEY, text);
    return storage;
}

describe('with nothing stored', () => {
    const cache = createMoonCache();

    it.each(FURTHEST_ZONES)('is right for 366 days each way in %s', (zone) => {
        expect(SHEETS.map((date) => cache.day(date, zone))).toEqual(
            SHEETS.map((date) => moonDay(date, zone, allEvents)),
        );
    });

    it.each(FURTHEST_ZONES)('gives each new and full moon on its sheet’s date in %s', (zone) => {
        expect(SHEETS.map((date) => cache.lunations(date, date, zone)[0] ?? null)).toEqual(
            SHEETS.map((date) => moonDay(date, zone, allEvents).lunation),
        );
    });

    it.each(FURTHEST_ZONES)('gives every event of a local month in %s, in order', (zone) => {
        const isInMarch = ({ at }: { at: number }) =>
            at >= startOfDay('2027-03-01', zone).getTime() &&
            at < startOfDay('2027-04-01', zone).getTime();

        const events = cache.events('2027-03-01', '2027-03-31');

        expect(events.filter(isInMarch)).toEqual(allEvents.filter(isInMarch));
    });

    it('finds a month’s new and full moons without working out its days', () => {
        ephemeris.mockClear();

        const moons = cache.lunations('2031-06-01', '2031-06-30', LONDON);

        expect(moons.map(({ kind }) => kind)).toEqual(['full', 'new']);
        expect(ephemeris).not.toHaveBeenCalled();
    });

    it('works out a day only once', () => {
        cache.day('2033-06-15', LONDON);
        ephemeris.mockClear();

        cache.day('2033-06-15', LONDON);

        expect(ephemeris).not.toHaveBeenCalled();
    });
});

describe('after a fill and a restart', () => {
    let filled: string;

    beforeAll(async () => {
        const storage = createMemoryStorage();
        await (await launch(storage)).fill(TODAY);
        filled = await storage.getItem(KEY);
    });

    it.each(FURTHEST_ZONES)('has every sheet of 24 months ready in %s', async (zone) => {
        const moon = await launch(await storageHolding(filled));

        const days = SHEETS.map((date) => moon.day(date, zone));

        expect(days).toEqual(SHEETS.map((date) => moonDay(date, zone, allEvents)));
        expect(ephemeris).not.toHaveBeenCalled();
    });

    it('works out only the week that has come into reach a week later', async () => {
        const moon = await launch(await storageHolding(filled));

        await moon.fill(addDays(TODAY, 7));

        expect(ephemeris).toHaveBeenCalledTimes(1);
    });

    it('writes nothing when every week is there', async () => {
        const setItem = jest.fn();
        const moon = await launch({ ...(await storageHolding(filled)), setItem });

        await moon.fill(TODAY);

        expect(setItem).not.toHaveBeenCalled();
    });
});

it('answers a tap before a fill has finished', async () => {
    const moon = await launch(createMemoryStorage());
    const order = [];

    setTimeout(() => order.push('tap'));
    await moon.fill(TODAY).then(() => order.push('filled'));

    expect(order).toEqual(['tap', 'filled']);
});

it('starts over the first release’s cache', async () => {
    const moon = await launch(await storageHolding(releasedPhone.storage[KEY]));

    expect(moon.day(TODAY, LONDON)).toEqual(todaysMoon);
});

describe('with damaged or failing storage', () => {
    it.each([
        '{"version":2,"record":[{"we',
        '{"version":2,"record":[null]}',
        '{"version":2,"record":[{"week":2985,"events":[]}]}',
        '{"version":2,"record":[{"week":2985,"events":[{"type":"light"}]}]}',
        '{"version":99,"record":[]}',
    ])('is right when it holds %s', async (text) => {
        allowLogged(/A stored value is damaged/);

        const moon = await launch(await storageHolding(text));

        expect(moon.day(TODAY, LONDON)).toEqual(todaysMoon);
    });

    it('is right when the read fails', async () => {
        allowLogged(/Unreadable/);
        const getItem = jest.fn().mockRejectedValue(new Error('Unreadable'));

        const moon = await launch({ ...createMemoryStorage(), getItem });

        expect(moon.day(TODAY, LONDON)).toEqual(todaysMoon);
    });

    it('tries a failed write again on the next fill', async () => {
        allowLogged(/Disk full/);
        const setItem = jest.fn().mockRejectedValue(new Error('Disk full'));
        const moon = await launch({ ...createMemoryStorage(), setItem });

        await moon.fill(TODAY);
        await moon.fill(TODAY);

        expect(setItem).toHaveBeenCalledTimes(2);
    });
});
