import type { User } from '../user';
import { test } from './shoot';

async function openSheet(user: User, day: string) {
    await user.tap('Month', 'tab');
    await user.tap(new RegExp(`^${day}`));
}

test('from a new moon to the full moon', async ({ page, user, shoot }) => {
    await user.signIn('free@phaseleaf.test');
    await user.tap(/\d%/);
    await user.tap(/^Where you are/);
    await shoot('place');
    await user.type('Find a place', 'London');
    await user.tap(/^London/);
    await user.type('Your reflection', 'I miss the water. The pool is ten minutes away.');
    await user.type('A line to carry', 'Swim twice a week, however slowly.');
    await page.getByRole('switch').first().scrollIntoViewIfNeeded();
    await shoot('moon-new');
    await user.find('button', /^Where you are/).scrollIntoViewIfNeeded();
    await shoot('moon-foot');
    await user.tap('Back');

    await user.addEntry('Dentist', '15:00');
    await user.addEntry('Pottery class', '19:00');
    await user.addEntry('Repot the basil');
    await page.reload();
    await user.find('heading', 'Thursday 18 March').waitFor();
    await shoot('today-carried');
    await openSheet(user, 'Monday 8 March');
    await shoot('today-answered');
    await openSheet(user, 'Sunday 21 March');
    await shoot('today-eve');
    await user.tap('Next day');
    await shoot('today-full-moon');

    await user.tap(/Read and reflect/);
    await shoot('moon-blank');
    await user.type(
        'Your reflection',
        'Three swims out of four. I said yes to hosting again, and could ask Sam to take April.',
    );
    await shoot('moon');
    await user.tap(/Carried since the new moon/);
    await shoot('moon-unfolded');
});

test('a subscriber’s sheet and Sky', async ({ user, shoot }) => {
    await user.signIn('yearly@phaseleaf.test');
    await shoot('today-house');
    await user.tap('Sky', 'tab');
    await shoot('sky');
});

test.describe('on the day of an eclipse', () => {
    test.use({ now: '2027-02-20T09:00:00Z' });

    test('Month and the sheet', async ({ user, shoot }) => {
        await user.signIn('free@phaseleaf.test');
        await user.tap('Month', 'tab');
        await shoot('month-eclipses');
        await user.tap(/^Saturday 6 February/);
        await shoot('today-eclipse');
    });
});
