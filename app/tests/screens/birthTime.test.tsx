import { screen } from '@testing-library/react-native';
import { TEST_QUESTIONS } from '@/content/testQuestions';
import { choosePlace, signIn, takeTestAs } from '../support/flows';
import { createPhone, openApp } from '../support/phone';
import { aBirth } from '../support/records';
import { pick, settle, tap } from '../support/user';

const A_TIME = /^[0-2]\d:\d\d$/;

/** Born in Berlin on 15 July 1990, when Leo rose around 07:15. */
async function openTestWithoutBirthTime(email = 'free@phaseleaf.test') {
    const phone = await createPhone({ signedInAs: email });
    const server = await phone.network.elsewhereAs(email);
    await server.saveProfile(aBirth());
    await phone.launch('/birth');
    await tap(/Birth-time test/);
    return { phone, server };
}

async function buyTheTime() {
    await tap('Unlock');
    await tap('Buy the birth time');
}

describe('the test', () => {
    it('goes back to the question before, with its answer', async () => {
        await openApp({ url: '/test' });
        const { label } = TEST_QUESTIONS[0].options[2];
        await tap(label, 'radio');
        await tap('Next');

        await tap('Back');

        expect(screen.getByRole('radio', { name: label })).toBeChecked();
    });

    it('shows a free user the rising sign after 12 questions, with the time blurred and absent', async () => {
        await openTestWithoutBirthTime();

        await takeTestAs('Leo');

        expect(screen.getByText('Leo rising')).toBeOnTheScreen();
        expect(screen.getByLabelText('Birth time, locked')).toBeOnTheScreen();
        expect(screen.queryByText(/07:15|± 86/, { includeHiddenElements: true })).toBeNull();
    });

    it('works offline, and its sign reaches the profile later', async () => {
        const { phone, server } = await openTestWithoutBirthTime();
        phone.network.goOffline();
        await takeTestAs('Leo');

        phone.network.goOnline();
        await phone.foreground();

        expect((await server.profile()).risingSign).toBe('Leo');
    });
});

describe('the result', () => {
    let phone;
    let server;

    beforeEach(async () => {
        ({ phone, server } = await openTestWithoutBirthTime());
        await takeTestAs('Leo');
        await tap('Done');
    });

    it('does not open over unsaved birth data unless that is discarded', async () => {
        await pick('Birth date', '1990-01-15');
        phone.confirm.mockResolvedValue(false);

        await tap(/Birth-time test/);

        expect(screen.getByText('15 January 1990')).toBeOnTheScreen();
    });

    it('names the saved date and place, which it used', async () => {
        await pick('Birth date', '1990-01-15');

        await tap(/Birth-time test/);

        expect(screen.getByText(/^For 15 July 1990 in Berlin/)).toBeOnTheScreen();
    });

    it('gives way to a retake on another phone', async () => {
        await server.changeBirth({ risingSign: 'Aries' });

        await tap(/Birth-time test/);

        expect(screen.getByText('Aries rising')).toBeOnTheScreen();
    });
});

describe('the time', () => {
    it('holds when it is used while the sign is still on its way', async () => {
        const { phone, server } = await openTestWithoutBirthTime('yearly@phaseleaf.test');
        const deliverSign = phone.network.delayNext('PATCH');
        await takeTestAs('Leo');

        await tap('Use this time');
        deliverSign();
        await settle();

        expect((await server.profile()).birthTime).toBe('07:15');
    });

    it('asks before it replaces a known time that another phone has just saved', async () => {
        const { phone, server } = await openTestWithoutBirthTime('yearly@phaseleaf.test');
        await takeTestAs('Leo');
        await server.changeBirth({ birthTime: '20:00', birthTimeSource: 'known' });
        phone.confirm.mockResolvedValue(false);

        await tap('Use this time');

        expect((await server.profile()).birthTime).toBe('20:00');
    });

    it('shows as HH:MM with its window and the disclaimer after the one-time unlock', async () => {
        await openTestWithoutBirthTime();
        await takeTestAs('Leo');

        await buyTheTime();

        expect(screen.getByText('07:15')).toBeOnTheScreen();
        expect(screen.getByText('± 86 minutes')).toBeOnTheScreen();
        expect(screen.getByText(/not a birth record/)).toBeOnTheScreen();
    });

    it.each([
        ['locked', 'monthly', 0],
        ['shown', 'yearly', 1],
    ])('is %s for a %s subscriber', async (_state, plan, count) => {
        await openApp({ signedInAs: `${plan}@phaseleaf.test`, url: '/test' });

        await takeTestAs('Leo');

        expect(screen.getByText('Leo rising')).toBeOnTheScreen();
        expect(screen.queryAllByText(A_TIME)).toHaveLength(count);
    });

    it('does not replace a known time unless that is confirmed', async () => {
        const phone = await openApp({ signedInAs: 'yearly@phaseleaf.test', url: '/test' });
        await takeTestAs('Leo');
        phone.confirm.mockResolvedValue(false);

        await tap('Use this time');

        const server = await phone.network.elsewhereAs('yearly@phaseleaf.test');
        expect((await server.profile()).birthTimeSource).toBe('known');
    });
});

describe('once the time is in use', () => {
    let phone;
    let server;

    beforeEach(async () => {
        ({ phone, server } = await openTestWithoutBirthTime());
        await takeTestAs('Leo');
        await buyTheTime();
        await tap('Use this time');
    });

    it('is in the profile, whose chart has the same sign', async () => {
        expect(await server.profile()).toMatchObject({
            birthTime: '07:15',
            birthTimeSource: 'test',
            risingSign: 'Leo',
        });
    });

    it('offers the new time, still unlocked, after a retake', async () => {
        await tap('Take the test again');
        await takeTestAs('Aries');

        expect(screen.getByText('23:46')).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Use this time' })).toBeOnTheScreen();
    });

    it('stays after a retake when birth data is saved unchanged', async () => {
        await tap('Take the test again');
        await takeTestAs('Aries');
        await tap('Done');

        await tap('Save');

        expect((await server.profile()).birthTime).toBe('07:15');
    });

    it('keeps the accepted sign when the birthplace is corrected after a retake', async () => {
        await tap('Take the test again');
        await takeTestAs('Aries');
        await tap('Done');

        await choosePlace('Hamburg', 'Germany');
        await tap('Save');

        expect(await server.profile()).toMatchObject({
            birthPlace: { name: expect.stringMatching(/^Hamburg/) },
            risingSign: 'Leo',
        });
    });

    it('shows the sign, time and window on a phone that has no answers', async () => {
        await phone.storage.multiRemove(await phone.storage.getAllKeys());
        await phone.restart();
        await signIn(phone, 'free@phaseleaf.test');
        await phone.restart('/birth');

        await tap(/Birth-time test/);

        expect(screen.getByText('Leo rising')).toBeOnTheScreen();
        expect(screen.getByText('07:15')).toBeOnTheScreen();
        expect(screen.getByText('± 86 minutes')).toBeOnTheScreen();
    });

    it('does not become a known time by switching “unknown” on and off', async () => {
        await tap('Done');

        await tap(/I don’t know the time/, 'switch');
        await tap(/I don’t know the time/, 'switch');
        await tap('Save');

        expect((await server.profile()).birthTimeSource).toBe('test');
    });

    it('is worked out again for another birth date', async () => {
        await tap('Done');

        await pick('Birth date', '1990-01-15');
        await tap('Save');

        expect(await server.profile()).toMatchObject({
            birthTime: expect.stringMatching(/^18:/),
            risingSign: 'Leo',
        });
    });
});
