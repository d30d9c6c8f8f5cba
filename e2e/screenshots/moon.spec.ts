import { test } from './shoot';

test('a full moon', async ({ user, shoot }) => {
    await user.signIn('free@phaseleaf.test');
    await user.tap('Month', 'tab');
    await user.tap(/^Monday 22 March/);
    await shoot('today-full-moon');
    await user.tap(/Read and reflect/);
    await user.type(
        'Your reflection',
        'I said yes to hosting again. I could ask Sam to take April.',
    );
    await shoot('moon');
});

test('a subscriber’s sheet and Sky', async ({ user, shoot }) => {
    await user.signIn('yearly@phaseleaf.test');
    await shoot('today-house');
    await user.tap('Sky', 'tab');
    await shoot('sky');
});
