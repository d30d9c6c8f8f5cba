import { ANA, BEN, OSLO_BIRTH, PARIS_BIRTH } from '../support/samples';
import { createTestApi, refusal, type TestApi, type TestUser } from '../support/testApi';
import { setUpDatabase } from '../support/testDatabase';

const PARIS = PARIS_BIRTH.birthPlace;
const SVALBARD = { name: 'Longyearbyen', lat: 78.22, lon: 15.65, tz: 'Europe/Oslo' };

const database = setUpDatabase();
let api: TestApi;
let ana: TestUser;

beforeEach(async () => {
    api = await createTestApi(database);
    ana = await api.signUp(ANA, OSLO_BIRTH);
});

function change(body: object, { token } = ana) {
    const headers = { authorization: `Bearer ${token}` };
    return api.send({ method: 'PATCH', url: '/profile', headers, body });
}

it('leaves alone what it does not name', async () => {
    const { body } = await change({ birthPlace: PARIS });
    expect(body).toMatchObject({ ...OSLO_BIRTH, birthPlace: PARIS });
});

it('keeps all of several changes that arrive together', async () => {
    const changes = [
        { birthPlace: PARIS },
        { birthDate: '1970-01-02' },
        { birthTime: '08:00', birthTimeSource: 'known' },
    ];
    await Promise.all(changes.map((one) => change(one)));
    expect((await ana.get('/profile')).body).toMatchObject(Object.assign({}, ...changes));
});

it('drops the rising sign with the known time that gave it', async () => {
    const { body } = await change({ birthTimeSource: 'none' });
    expect(body).toMatchObject({ birthTime: null, risingSign: null });
});

it('keeps the test’s sign for another place while the time is unknown', async () => {
    await change({ birthTimeSource: 'none', risingSign: 'Aries' });
    expect((await change({ birthPlace: PARIS })).body.risingSign).toBe('Aries');
});

it('keeps a known time when only the test’s sign is sent', async () => {
    const { body } = await change({ risingSign: 'Aries' });
    expect(body).toMatchObject({ birthTime: '17:45', risingSign: 'Scorpio' });
});

it.each([
    ['a date that puts the stored time in the future', { birthDate: '2027-03-10' }],
    ['a time without its source', { birthTime: '08:00' }],
    ['a known time that is missing', { birthTimeSource: 'known' }],
])('refuses %s', async (_, body) => {
    expect(await change(body)).toMatchObject(refusal(400, 'invalid_request'));
});

it('refuses the test’s time while that is locked', async () => {
    const reply = await change({ birthTimeSource: 'test', risingSign: 'Leo' });
    expect(reply).toMatchObject(refusal(403, 'plan_required'));
});

it('does not drop a known time for a test’s time that has no sign', async () => {
    await ana.buy('birthTimeUnlock');
    expect(await change({ birthTimeSource: 'test' })).toMatchObject(
        refusal(400, 'invalid_request'),
    );
});

it('refuses a change before the first save', async () => {
    const reply = await change({ birthPlace: PARIS }, await api.signIn(BEN));
    expect(reply).toMatchObject(refusal(409, 'birth_data_required'));
});

describe('with the test’s time in use', () => {
    let accepted;

    beforeEach(async () => {
        await ana.buy('birthTimeUnlock');
        accepted = (await change({ birthTimeSource: 'test', risingSign: 'Aries' })).body;
    });

    it('has a time at which the sign was rising', () => {
        expect(accepted).toMatchObject({
            birthTime: expect.stringMatching(/^23:/),
            birthTimeSource: 'test',
            risingSign: 'Aries',
        });
    });

    it('is not undone by a sign that arrives late', async () => {
        expect((await change({ risingSign: 'Leo' })).body).toEqual(accepted);
    });

    it('keeps the sign and moves the time for another date', async () => {
        expect((await change({ birthDate: '1962-01-21' })).body).toMatchObject({
            birthTime: expect.stringMatching(/^10:/),
            risingSign: 'Aries',
        });
    });

    it('has no time for a place where the sign never rises', async () => {
        await change({ birthTimeSource: 'test', risingSign: 'Capricorn' });
        const { body } = await change({ birthPlace: SVALBARD });
        expect(body).toMatchObject({ birthTime: null, birthTimeSource: 'none', risingSign: null });
    });

    it.each(['0000-01-01', '9999-12-31'])('refuses the date %s', async (birthDate) => {
        expect(await change({ birthDate })).toMatchObject(refusal(400, 'invalid_request'));
    });
});
