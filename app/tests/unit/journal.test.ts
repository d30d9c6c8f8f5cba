import { browseJournal, buildJournal, searchJournal } from '@/services/journal/journal';
import { excerptOf, runsOf, wordsOf } from '@/services/journal/matching';
import { anAppointment, aNote, aReflection, aTodo, between } from '../support/records';

const TODAY = '2027-03-18';

const writtenIn = (items) => items.map(({ written }) => written);

const browse = async (writing) =>
    writtenIn(browseJournal(await buildJournal(writing, 'UTC'), TODAY));

const search = async (writing, query) =>
    writtenIn(searchJournal(await buildJournal(writing, 'UTC'), wordsOf(query), TODAY));

const weekly = (make, dates) => dates.map((date) => make({ date, series: { id: 'weekly' } }));

describe('browsing', () => {
    it('lists notes and reflections, newest first', async () => {
        const [january, april] = [aNote({ date: '2027-01-05' }), aNote({ date: '2027-04-02' })];
        const march = aReflection();

        expect(await browse([january, march, april])).toEqual([april, march, january]);
    });

    it('leaves out to-dos and appointments', async () => {
        expect(await browse([aTodo(), anAppointment()])).toEqual([]);
    });

    it('lists a repeating note once for each wording', async () => {
        const [past, next, later] = weekly(aNote, ['2027-03-14', '2027-03-21', '2027-03-28']);
        const filledIn = { ...past, body: 'A good week.' };

        expect(await browse([filledIn, next, later])).toEqual([next, filledIn]);
    });
});

describe('searching', () => {
    it.each([
        ['Lunch with Zoë', 'ZOE'],
        ['Lunch with Zoe', 'zoë'],
        ['Cafe\u0301 Roma', 'café'],
        ['Hauptstraße 4', 'strasse'],
        ['Tromsø and Łódź', 'tromso lodz'],
        ['İstanbul', 'istanbul'],
        ['ΟΔΟΣ', 'οδός'],
        ['Sam’s keys', "sam's"],
        ['Find the swimming goggles', ' goggles,  swim '],
        ['Find the swimming goggles', '“goggles”?'],
        ['Learn C++ (again)', 'c++'],
        ['明日は満月です', '満月'],
        ['Basil 🌿', '🌿'],
    ])('finds “%s” by “%s”', async (title, query) => {
        const todo = aTodo({ title });

        expect(await search([todo, aTodo({ title: 'Other' })], query)).toEqual([todo]);
    });

    it('needs every word', async () => {
        expect(await search([aTodo({ title: 'Swim' })], 'swim run')).toEqual([]);
    });

    it('takes words from both the title and the details', async () => {
        const dentist = anAppointment({ body: '14 Park Row' });

        expect(await search([dentist], 'park dentist')).toEqual([dentist]);
    });

    it('covers a line to carry', async () => {
        const reflection = aReflection({ line: 'Swim twice a week.' });

        expect(await search([reflection], 'swim')).toEqual([reflection]);
    });

    it('lists a series by its next occurrence', async () => {
        const series = weekly(aTodo, ['2027-03-14', '2027-03-21', '2027-03-28']);

        expect(await search(series, 'basil')).toEqual([series[1]]);
    });

    it('lists a series that has ended by its last occurrence', async () => {
        const series = weekly(aTodo, ['2027-03-07', '2027-03-14']);

        expect(await search(series, 'basil')).toEqual([series[1]]);
    });
});

it('dates an appointment by the phone’s clock', async () => {
    const late = anAppointment({ span: between('2027-03-31T23:00Z', '2027-03-31T23:30Z') });

    const [item] = await buildJournal([late], 'Europe/Berlin');

    expect(item.date).toBe('2027-04-01');
});

it.each([
    ['Swimming, a swim', 'swim', '[Swim]ming, a [swim]'],
    ['Große Straße 4', 'strasse', 'Große [Straße] 4'],
    ['Cafe\u0301 Roma', 'cafe roma', '[Cafe\u0301] [Roma]'],
    ['Swimming', 'swim imm', '[Swimm]ing'],
    ['🌿 basil 🌙', '🌙', '🌿 basil [🌙]'],
])('marks in “%s” what “%s” matches', (text, query, marked) => {
    const runs = runsOf(text, wordsOf(query));

    expect(runs.map((run) => (run.isMatch ? `[${run.text}]` : run.text)).join('')).toBe(marked);
});

it.each([
    ['with spaces', `${'word '.repeat(300)}swim`, 'swim'],
    ['without spaces', `${'日'.repeat(300)}満月`, '満月'],
])('starts the excerpt of a long text %s near its match', (_kind, text, word) => {
    const excerpt = excerptOf(text, [word]);

    expect(excerpt.slice(0, 50)).toContain(word);
});
