import { lunationById } from '@phaseleaf/astro';
import { screen } from '@testing-library/react-native';
import { pieceFor } from '@/services/moon/dayTexts';
import { sheetTimeline } from '@/services/widget/widgetSheets';
import { openApp } from '../support/phone';
import { tap, textsMatching, type, wait } from '../support/user';

const LINE = 'Swim twice a week, however slowly.';
const TEXT = 'I miss the water. The pool is ten minutes away.';
const NEW_MOON_QUESTIONS = pieceFor(lunationById('new-336')).questions;

async function openNewMoon() {
    const phone = await openApp({ now: '2027-03-08T20:00:00Z' });
    await tap(/Read and reflect/);
    return phone;
}

async function writeAtNewMoon(text: string, line: string) {
    const phone = await openNewMoon();
    await type('Your reflection', text);
    await type('A line to carry', line);
    await tap('Back');
    return phone;
}

async function comeBackOn(phone, date: string) {
    jest.setSystemTime(new Date(`${date}T09:00:00Z`));
    await phone.foreground();
}

describe('a line to carry', () => {
    it.each(['2027-03-08', '2027-03-15', '2027-03-21', '2027-03-22'])(
        'is printed on the sheet of %s, even with no reflection beside it',
        async (date) => {
            const phone = await writeAtNewMoon('', LINE);

            await comeBackOn(phone, date);

            expect(screen.getByText(LINE)).toBeOnTheScreen();
        },
    );

    it('is put down after the full moon', async () => {
        const phone = await writeAtNewMoon(TEXT, LINE);

        await comeBackOn(phone, '2027-03-23');

        expect(screen.queryByText(LINE)).toBeNull();
    });

    it('is not asked for at a full moon', async () => {
        await openApp({ url: '/moon/full-336' });

        expect(screen.getByLabelText('Your reflection')).toBeOnTheScreen();
        expect(screen.queryByLabelText('A line to carry')).toBeNull();
    });

    it('is refused past 80 characters, and keeps what was there', async () => {
        await openNewMoon();
        await type('A line to carry', '🌑'.repeat(80));

        await type('A line to carry', '🌑'.repeat(81));

        expect(screen.getByRole('alert')).toHaveTextContent(/past 80 characters/);
        expect(screen.getByText('80 / 80')).toBeOnTheScreen();
    });

    it('stays one line when several are pasted', async () => {
        await openNewMoon();

        await type('A line to carry', 'Swim\r\nslowly');

        expect(screen.getByLabelText('A line to carry').props.value).toBe('Swim slowly');
    });

    it('never reaches the widget', async () => {
        const phone = await writeAtNewMoon(TEXT, LINE);

        await comeBackOn(phone, '2027-03-15');
        await wait(1000);

        const shown = JSON.stringify(sheetTimeline(phone.widget.refresh.mock.lastCall[0]));
        expect(shown).toContain('7 days to full moon');
        expect(shown).not.toContain(LINE);
    });

    it('never reaches a notification', async () => {
        const phone = await writeAtNewMoon(TEXT, LINE);
        const schedule = jest.spyOn(phone.notifier, 'replaceAll');

        await tap('Settings');
        await tap(/New and full moons/, 'switch');
        await wait(1000);

        const scheduled = JSON.stringify(schedule.mock.calls);
        expect(scheduled).toContain('Full moon in Libra');
        expect(scheduled).not.toContain(LINE);
    });
});

describe('at the full moon', () => {
    async function openFullMoonAfter(text: string, line: string) {
        await comeBackOn(await writeAtNewMoon(text, line), '2027-03-22');
        await tap(/Read and reflect/);
    }

    it('the line stands above the two questions', async () => {
        await openFullMoonAfter(TEXT, LINE);

        const { questions } = pieceFor(lunationById('full-336'));
        expect(textsMatching(/^Swim twice|\?$/)).toEqual([LINE, ...questions]);
    });

    it('the line unfolds to the whole reflection with its questions', async () => {
        await openFullMoonAfter(TEXT, LINE);

        await tap(/Carried since the new moon/);

        for (const text of [...NEW_MOON_QUESTIONS, TEXT]) {
            expect(screen.getByText(text)).toBeOnTheScreen();
        }
    });

    it('the first sentence stands in for a missing line', async () => {
        await openFullMoonAfter(TEXT, '');

        expect(screen.getByText('I miss the water.')).toBeOnTheScreen();
    });

    it('the reflection starts empty', async () => {
        await openFullMoonAfter(TEXT, LINE);

        expect(screen.getByLabelText('Your reflection')).toHaveDisplayValue('');
    });
});

describe('a moon’s card', () => {
    it('asks the first question while it is unanswered', async () => {
        await openApp({ now: '2027-03-08T20:00:00Z' });

        expect(screen.getByText(NEW_MOON_QUESTIONS[0])).toBeOnTheScreen();
    });

    it('shows one’s first words once it is answered', async () => {
        await writeAtNewMoon(TEXT, '');

        expect(screen.getByRole('button', { name: /Answered/ })).toHaveTextContent(
            /“I miss the water.”/,
        );
    });
});

describe('on the day after a moon', () => {
    it('one line leads back to it if it is unanswered', async () => {
        await openApp({ now: '2027-03-09T09:00:00Z' });

        await tap(/Reflect on yesterday’s new moon/);

        expect(screen.getByText('New moon in Pisces')).toBeOnTheScreen();
    });

    it('nothing asks for an answer that has been given', async () => {
        const phone = await writeAtNewMoon(TEXT, '');

        await comeBackOn(phone, '2027-03-09');

        expect(screen.queryByText(/yesterday’s new moon/)).toBeNull();
    });
});
