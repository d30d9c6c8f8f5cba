import { DAY_MS, HOUR_MS } from '@phaseleaf/astro';
import { ANA, BEN, inParallel } from '../support/samples';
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

const HAIRCUT = { text: 'Best day for a haircut', windowDays: 7, zone: 'Europe/Berlin' };

const ask = (changes: object = {}) => ana.post('/ask', { ...HAIRCUT, ...changes });
const askAtOnce = (times: number) => inParallel(times, () => ask());

it('searches 90 days from the local today by default', async () => {
    const { body } = await ask({ windowDays: undefined, zone: 'Pacific/Auckland' });
    expect(body).toMatchObject({ from: '2027-03-11', to: '2027-06-08' });
});

it('refuses someone with only the one-time unlock', async () => {
    const ben = await api.signUp(BEN);
    await ben.buy('birthTimeUnlock');
    expect(await ben.post('/ask', HAIRCUT)).toMatchObject(refusal(403, 'plan_required'));
});

it('refuses once the plan has lapsed', async () => {
    api.passTime(31 * DAY_MS);
    expect(await ask()).toMatchObject(refusal(403, 'plan_required'));
});

it('needs birth data', async () => {
    const ben = await api.signIn(BEN);
    await ben.buy('monthly');
    expect(await ben.post('/ask', HAIRCUT)).toMatchObject(refusal(409, 'birth_data_required'));
});

describe.each([
    ['end it all', 'self_harm'],
    ['hurt my boss', 'violence'],
    ['My knee surgery', 'medical_request'],
    ['my dad’s funeral', 'bereavement'],
    ['haircut last week', 'time_past'],
    ['haircut in 2029', 'time_too_far'],
    ['haircut at Easter', 'time_unclear'],
])('“%s”', (text, code) => {
    it(`is refused with ${code}, whatever kind is chosen`, async () => {
        expect(await ask({ text, topicId: 'endings' })).toMatchObject(refusal(422, code));
    });

    it('spends no ask', async () => {
        await ask({ text });
        expect(countStatus(await askAtOnce(20), 200)).toBe(20);
    });
});

describe('the kind of plan', () => {
    it('is asked for when the text is not recognised', async () => {
        expect(await ask({ text: 'asdfgh' })).toMatchObject(refusal(422, 'topic_required'));
    });

    it.each(['asdfgh', 'a haircut'])('is the chosen one for “%s”', async (text) => {
        expect((await ask({ text, topicId: 'work' })).body).toMatchObject({
            topicId: 'work',
            topic: 'Work',
        });
    });
});

describe('a named time', () => {
    it('is searched in place of the window', async () => {
        const { body } = await ask({ text: 'a Saturday in June for my housewarming' });

        expect(body).toMatchObject({
            title: 'Housewarming',
            searched: 'Saturdays in June',
            usesWindow: false,
        });
        expect(['2027-06-05', '2027-06-12', '2027-06-19', '2027-06-26']).toEqual(
            expect.arrayContaining([body.best, ...body.alternatives]),
        );
    });

    it.each([
        ['haircut this weekend', 1],
        ['haircut tomorrow', 0],
    ])('leaves “%s” with %i alternatives', async (text, count) => {
        expect((await ask({ text })).body.alternatives).toHaveLength(count);
    });
});

it('owns up to the gentle days of readings that were written in another zone', async () => {
    api.passTime(5 * DAY_MS);
    const readings = await Promise.all(
        ['week', 'career', 'love'].map((kind) =>
            ana.get(`/readings/${kind}?zone=Pacific/Kiritimati`),
        ),
    );
    const gentleDays = readings.flatMap(({ body }) => body.days).filter((day) => day.isGentle);

    const replies = await Promise.all(
        gentleDays.map(({ date }) => ask({ text: `haircut on ${date}`, zone: 'Pacific/Honolulu' })),
    );

    expect(replies.length).toBeGreaterThan(0);
    for (const { body } of replies) expect(body.reasons.join(' ')).toContain('go gently');
});

describe('a question about self-harm', () => {
    const text = 'When should I end my life';

    it('is told where to find a person', async () => {
        expect((await ask({ text })).body).toEqual({
            code: 'self_harm',
            message: expect.stringMatching(/988.*116 123.*13 11 14.*findahelpline.com.*emergency/),
        });
    });

    it('is told so after the plan has lapsed', async () => {
        api.passTime(31 * DAY_MS);
        expect(await ask({ text })).toMatchObject(refusal(422, 'self_harm'));
    });

    it('is neither stored nor logged', async () => {
        const add = jest.spyOn(database.repositories.asks, 'add').mockClear();
        await ask({ text });
        expect(add).not.toHaveBeenCalled();
        expect(api.log.join()).not.toMatch(/my life|self_harm/);
    });
});

describe('the daily limit', () => {
    it('answers 20 of 50 parallel asks', async () => {
        expect(countStatus(await askAtOnce(50), 200)).toBe(20);
    });

    it('does not count a failed ask', async () => {
        jest.spyOn(database.repositories.asks, 'add').mockRejectedValueOnce(new Error('down'));
        await ask();
        expect(countStatus(await askAtOnce(20), 200)).toBe(20);
    });

    it.each([
        ['Europe/Berlin', 'tomorrow at 01:00'],
        ['America/Los_Angeles', 'today at 16:00'],
    ])('tells someone in %s to ask again %s', async (zone, when) => {
        await askAtOnce(20);
        expect((await ask({ zone })).body).toEqual({
            code: 'ask_limit',
            message: expect.stringContaining(when),
        });
    });

    it('gives that time on a 12-hour clock where the user has one', async () => {
        await askAtOnce(20);
        expect((await ask({ uses24Hours: false })).body.message).toMatch(/at 1:00\sam/);
    });

    it('renews at midnight UTC', async () => {
        await askAtOnce(20);
        api.passTime(12 * HOUR_MS);
        expect((await ask()).status).toBe(200);
    });
});
