import { test } from './shoot';

test('the Journal', async ({ page, user, shoot }) => {
    await user.signIn('free@phaseleaf.test');
    await user.startEntry('First cold morning');
    await user.tap('Note', 'radio');
    await user.type(
        'Details',
        'Nearly turned back at the steps. The swim itself took nine minutes.',
    );
    await user.tap('Save');
    await user.addEntry('Swimming lesson', '09:30');
    await user.addEntry('Find the swimming goggles');
    await user.tap('Settings');
    await user.importFile('app/tests/fixtures/format-1/export.json');
    await shoot('imported');

    await page.goto('/journal');
    await user.find('heading', 'March 2027').waitFor();
    await shoot('journal');
    await user.type('Search your writing', 'swim');
    await shoot('journal-search');
    await user.type('Search your writing', 'zebra');
    await shoot('journal-no-match');
});
