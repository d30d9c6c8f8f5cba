import { test } from './shoot';

test('onboarding and the test', async ({ user, shoot }) => {
    await shoot('sign-in');
    await user.askForCode('ana@example.com');
    await shoot('code');
    await user.enterCode('ana@example.com');
    await user.type('Birthplace', 'Springfield');
    await shoot('birthplace');
    await user.enterBirth('Berlin', '1990-07-15');
    await shoot('birth');
    await user.tap('Continue');
    await shoot('test-offer');
    await user.tap('Take the test');
    await shoot('test');
    await user.takeTestAs('Leo');
    await shoot('result-locked');
    await user.tap('Unlock');
    await shoot('paywall');
    await user.tap('Buy the birth time');
    await shoot('result');
});
