import { test } from './shoot';

const QUESTIONS = {
    'ask-support': 'When should I end it all',
    'ask-kinds': 'Scan my old coins',
    'ask-no-date': 'My dad’s funeral',
    'ask-named-time': 'Which Saturday in June would be best for my housewarming party?',
    ask: 'A haircut',
};

test('Ask', async ({ user, shoot }) => {
    await user.signIn('yearly@phaseleaf.test');
    await user.tap('Ask', 'tab');
    for (const [name, question] of Object.entries(QUESTIONS)) {
        await user.type('What are you planning?', question);
        await user.tap('Find the day');
        await shoot(name);
    }
    await user
        .find('button', /^Add \w+ \d/)
        .first()
        .scrollIntoViewIfNeeded();
    await shoot('ask-alternatives');
});

test('Readings', async ({ user, shoot }) => {
    await user.signIn('yearly@phaseleaf.test');
    await user.tap('Ask', 'tab');
    await user.tap('Readings');
    await shoot('readings');
    await user.tap('Career', 'radio');
    await shoot('readings-career');
    await user.goOffline();
    await user.tap('Year', 'radio');
    await shoot('offline');
});
