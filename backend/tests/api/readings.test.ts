import { DAY_MS } from '@phaseleaf/astro';
import { READING_KINDS } from '@phaseleaf/contract';
import { ANA, BEN, NOW, PARIS_BIRTH } from '../support/samples';
import {
    countStatus,
    createTestApi,
    refusal,
    type TestApi,
    type TestUser,
} from '../support/testApi';
import { setUpDatabase } from '../support/testDatabase';

const database = setUpDatabase();
let api: TestApi;
let ana: TestUser;

beforeEach(async () => {
    api = await createTestApi(database);
    ana = await api.signUp(ANA);
    await ana.buy('monthly');
});

afterEach(() => jest.restoreAllMocks());

const read = (kind: string, zone = 'Europe/Berlin') => ana.get(`/readings/${kind}?zone=${zone}`);

it.each(READING_KINDS)('writes and dates the %s reading', async (kind) => {
    expect((await read(kind)).body).toMatchObject({
        kind,
        text: expect.stringContaining('\n\n'),
        createdAt: NOW.toISOString(),
    });
});

it('serves the same reading for the rest of its period', async () => {
    const first = await read('week');
    api.passTime(4 * DAY_MS);
    expect(await read('week')).toEqual(first);
});

it('renews the week on the local Monday, while it is still Sunday in UTC', async () => {
    await read('week', 'Pacific/Auckland');
    api.passTime(4 * DAY_MS);
    expect((await read('week', 'Pacific/Auckland')).body).toMatchObject({
        periodStart: '2027-03-15',
        createdAt: '2027-03-14T12:00:00.000Z',
    });
});

it.each(READING_KINDS)('keeps the %s reading after travel', async (kind) => {
    const atHome = await read(kind);
    api.passTime(DAY_MS);
    expect(await read(kind, 'Pacific/Auckland')).toEqual(atHome);
});

it('keeps Monday’s reading for someone who flies back into Sunday', async () => {
    api.passTime(4 * DAY_MS);
    const onMonday = await read('week', 'Pacific/Auckland');
    expect(await read('week', 'America/Los_Angeles')).toEqual(onMonday);
});

it('writes one of 200 year readings asked for at once, each in another zone', async () => {
    const save = jest.spyOn(database.repositories.readings, 'save');
    const zones = Intl.supportedValuesOf('timeZone').slice(0, 200);

    const replies = await Promise.all(zones.map((zone) => read('year', zone)));

    expect(countStatus(replies, 200)).toBe(200);
    expect(save).toHaveBeenCalledTimes(1);
});

it('serves a request that waited behind one that failed', async () => {
    jest.spyOn(database.repositories.readings, 'save').mockRejectedValueOnce(new Error('down'));

    const replies = await Promise.all([read('year'), read('year')]);

    expect(countStatus(replies, 200)).toBe(1);
});

it('replaces a reading when the birth data changes', async () => {
    const before = await read('year');
    await ana.put('/profile', PARIS_BIRTH);
    expect((await read('year')).body.text).not.toBe(before.body.text);
});

it('refuses a free account', async () => {
    const ben = await api.signUp(BEN);
    expect(await ben.get('/readings/week?zone=UTC')).toMatchObject(refusal(403, 'plan_required'));
});

it('does not serve a cached reading after a lapse', async () => {
    await read('year');
    api.passTime(31 * DAY_MS);
    expect(await read('year')).toMatchObject(refusal(403, 'plan_required'));
});
