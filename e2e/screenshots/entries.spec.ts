import { test } from './shoot';

test('the editor', async ({ user, shoot }) => {
    await user.signIn('free@phaseleaf.test');
    await user.startEntry('Pottery class', '19:00');
    await user.pick('End time', '21:00');
    await user.type('Details', 'Side door, first floor. Bring an apron.');
    await user.tap(/^Repeat,/);
    await shoot('editor-repeat');
    await user.tap('Every week', 'radio');
    await user.pick('Until', '2027-06-24');
    await user.choose('Remind', '1 hour before');
    await shoot('editor');

    await user.tap('Save');
    await user.tap(/Pottery class/);
    await user.tap('Delete entry');
    await shoot('editor-scope');
});

test('a busy agenda', async ({ user, shoot }) => {
    await user.signIn('free@phaseleaf.test');
    for (const [title, date] of [
        ['Renew passport', '2027-03-15'],
        ['Return library books', '2027-03-17'],
        ['Repot the basil', '2027-03-18'],
    ]) {
        await user.startEntry(title);
        await user.pick('Date', date);
        await user.tap('Save');
    }
    await user.startEntry('Dentist', '15:00');
    await user.type('Details', '14 Park Row');
    await user.choose('Remind', '15 minutes before');
    await user.tap('Save');
    await user.startEntry('Put the bins out');
    await user.choose('Repeat', 'Every week');
    await user.tap('Save');
    await user.tap('Done: Repot the basil', 'checkbox');
    await shoot('agenda');

    await user.tap('Add an entry');
    await user.tap('Note', 'radio');
    await user.type(
        'Details',
        'Walked home by the canal. The moon was already up over the gasworks, well before dark, and nobody else was looking.',
    );
    await shoot('editor-note');
    await user.tap('Save');
    await user.tap('2 left from earlier days');
    await user.find('button', 'Move both to today').scrollIntoViewIfNeeded();
    await shoot('agenda-leftovers');
});

test('words that an import kept', async ({ user, shoot }) => {
    await user.signIn('free@phaseleaf.test');
    await user.tap('Settings');
    await user.importFile('app/tests/fixtures/format-1/export.json');
    await user.tap('Back');
    await user.tap(/^Return library books/);
    await user.type('Details', 'Only the atlas is due.');
    await user.tap('Save');
    await user.tap('Settings');
    await user.importFile('app/tests/fixtures/format-1/export.json');
    await user.tap(/^Changed 1 entry/);
    await user.tap('Back');
    await user.tap(/^Return library books/);
    await user.find('button', 'Delete entry').scrollIntoViewIfNeeded();
    await shoot('editor-kept-words');
});
