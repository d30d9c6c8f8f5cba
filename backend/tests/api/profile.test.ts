import { ANA, OSLO_BIRTH, PARIS_BIRTH } from '../support/samples';
import { createTestApi, refusal, type TestApi, type TestUser } from '../support/testApi';
import { setUpDatabase } from '../support/testDatabase';

const database = setUpDatabase();
let api: TestApi;
let ana: TestUser;

beforeEach(async () => {
    api = await createTestApi(database);
    ana = await api.signIn(ANA);
});

const NO_TIME = { birthTime: null, birthTimeSource: 'none' };

const save = (changes: object = {}) => ana.put('/profile', { ...OSLO_BIRTH, ...changes });

describe('the profile', () => {
    it('starts with no birth data and no plan', async () => {
        expect((await ana.get('/profile')).body).toEqual({
            userId: ana.userId,
            email: ANA,
            birthDate: null,
            birthPlace: null,
            risingSign: null,
            ...NO_TIME,
            entitlement: { plan: 'none', birthTimeUnlocked: false, expiresAt: null },
        });
    });

    it('gives back the birth data as it was saved', async () => {
        const birth = { ...PARIS_BIRTH, birthTimeOccurrence: 'second' };
        await save(birth);
        expect((await ana.get('/profile')).body).toMatchObject(birth);
    });

    it('takes the rising sign from a birth time over that of the test', async () => {
        expect((await save({ risingSign: 'Aries' })).body.risingSign).toBe('Scorpio');
    });

    it('keeps the rising sign of the test when the time is unknown', async () => {
        await save({ ...NO_TIME, risingSign: 'Aries' });
        expect((await ana.get('/profile')).body.risingSign).toBe('Aries');
    });

    it('drops the rising sign with the time that gave it', async () => {
        await save();
        expect((await save(NO_TIME)).body.risingSign).toBeNull();
    });

    it.each([
        ['first', 'Leo'],
        ['second', 'Virgo'],
    ])('reads the %s of a repeated time as %s rising', async (birthTimeOccurrence, sign) => {
        expect((await save({ ...PARIS_BIRTH, birthTimeOccurrence })).body.risingSign).toBe(sign);
    });

    it.each([
        ['a date before 1900', { birthDate: '1899-12-31' }, /between 1900 and today/],
        ['tomorrow', { birthDate: '2027-03-11' }, /between 1900 and today/],
        ['later today', { birthDate: '2027-03-10', birthTime: '13:01' }, /has not come yet/],
        ['a skipped time', { ...PARIS_BIRTH, birthDate: '1998-03-29' }, /skipped 02:30/],
        ['a known time that is missing', { birthTime: null }, /Choose your birth time/],
    ])('refuses %s and says why', async (_, changes, message) => {
        expect(await save(changes)).toMatchObject({
            status: 400,
            body: { message: expect.stringMatching(message) },
        });
    });

    it.each([
        ['this very minute', { birthTime: '13:00' }],
        ['at an unknown time', NO_TIME],
    ])('accepts a birth today, %s', async (_, time) => {
        expect((await save({ birthDate: '2027-03-10', ...time })).status).toBe(200);
    });

    it('refuses a time from the test while that is locked', async () => {
        await ana.buy('monthly');
        expect(await save({ birthTimeSource: 'test' })).toMatchObject(
            refusal(403, 'plan_required'),
        );
    });

    it('accepts a time from the test once that is unlocked', async () => {
        await ana.buy('birthTimeUnlock');
        expect((await save({ birthTimeSource: 'test' })).status).toBe(200);
    });

    it('ignores a plan that the client claims', async () => {
        const entitlement = { plan: 'monthly', expiresAt: '2030-01-01T00:00:00Z' };
        expect((await save({ entitlement })).body.entitlement.plan).toBe('none');
    });

    it('saves a place name without what PostgreSQL cannot store', async () => {
        await save({ birthPlace: { ...OSLO_BIRTH.birthPlace, name: 'Os\0lo\ud800' } });
        expect((await ana.get('/profile')).body.birthPlace.name).toBe('Oslo');
    });
});

describe('whether an account exists', () => {
    const ask = (id: string) => api.get(`/accounts/${id}`);

    it('is yes when only its session has ended', async () => {
        await ana.post('/auth/sign-out');
        expect((await ask(ana.userId)).body).toEqual({ exists: true });
    });

    it('is no after its deletion, even when the address has signed up again', async () => {
        await ana.delete('/account');
        await api.signIn(ANA);
        expect((await ask(ana.userId)).body).toEqual({ exists: false });
    });

    it('cannot be asked by address', async () => {
        expect(await ask(ANA)).toMatchObject(refusal(400, 'invalid_request'));
    });
});
