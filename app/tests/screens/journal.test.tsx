import { screen } from '@testing-library/react-native';
import { openApp } from '../support/phone';
import { aNote, aReflection, aTodo } from '../support/records';
import { tap, textsMatching, type } from '../support/user';
import { openAppWith } from '../support/writing';

const search = (query: string) => type('Search your writing', query);

it('says what will collect in an empty Journal', async () => {
    await openApp({ url: '/journal' });

    expect(screen.getByText(/collect here/)).toBeOnTheScreen();
});

it('is reached from Moon', async () => {
    await openApp({ url: '/moon/full-336' });

    await tap('Journal');

    expect(screen.getByRole('heading', { name: 'Journal' })).toBeOnTheScreen();
});

describe('with writing in it', () => {
    beforeEach(async () => {
        await openAppWith({
            entries: [
                aNote({ date: '2027-02-11', title: 'First cold morning', body: 'A short swim.' }),
                aTodo({ date: '2019-01-17', title: 'Find the Swimming goggles' }),
            ],
            reflections: [aReflection()],
        });
        await tap('Journal');
    });

    it('heads the months that have notes or reflections, newest first', () => {
        expect(textsMatching(/^\w+ \d{4}$/)).toEqual(['March 2027', 'February 2027']);
    });

    it('opens last month’s note with the second tap', async () => {
        await tap(/First cold morning/);

        expect(screen.getByLabelText('Details')).toHaveDisplayValue('A short swim.');
    });

    it('opens a reflection under its moon', async () => {
        await tap(/I said yes again/);

        expect(screen.getByLabelText('Your reflection')).toHaveDisplayValue('I said yes again.');
    });

    it('marks what a search matches', async () => {
        await search('swim');

        const marked = screen.getAllByTestId('match').map((match) => match.props.children);

        expect(marked).toEqual(['swim', 'Swim']);
    });

    it('opens a result from years ago', async () => {
        await search('goggles');
        await tap(/17 January 2019/);

        expect(screen.getByLabelText('Title')).toHaveDisplayValue('Find the Swimming goggles');
    });

    it('shows a change on the way back from the editor', async () => {
        await tap(/First cold morning/);
        await type('Title', 'Second cold morning');
        await tap('Save');

        expect(screen.getByText('Second cold morning')).toBeOnTheScreen();
    });

    it('says so when nothing matches', async () => {
        await search('zebra');

        expect(screen.getByText(/^Nothing that you wrote/)).toBeOnTheScreen();
    });
});
