import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { openApp } from '../support/phone';
import { settle, sheetFor, swipe, tap, type } from '../support/user';

const line = () => screen.getByLabelText('Add a to-do');
const write = (text: string) => type('Add a to-do', text);
const todo = (title: string) => screen.queryByRole('checkbox', { name: `Done: ${title}` });

async function pressReturn() {
    fireEvent(line(), 'submitEditing');
    await settle();
}

describe('Return', () => {
    it('adds one to-do after another, in the order written', async () => {
        const titles = ['Milk', 'Eggs', 'Stamps', 'Bread', 'Apples'];
        await openApp();

        for (const title of titles) {
            await write(title);
            await pressReturn();
            jest.setSystemTime(Date.now() + 1000);
        }

        expect(screen.getAllByRole('checkbox')).toEqual(titles.map(todo));
    });

    it('leaves the line empty', async () => {
        await openApp();
        await write('Buy stamps');

        await pressReturn();

        expect(line()).toHaveDisplayValue('');
    });

    it('on an empty line puts the keyboard away', async () => {
        const dismiss = jest.spyOn(Keyboard, 'dismiss');
        await openApp();

        await pressReturn();

        expect(dismiss).toHaveBeenCalled();
    });
});

describe('“+”', () => {
    it('opens the editor with what the line holds', async () => {
        await openApp();
        await write('50% off & more? #1 + %20');

        await tap('Add an entry');

        expect(screen.getByLabelText('Title')).toHaveDisplayValue('50% off & more? #1 + %20');
    });

    it('leaves the line empty once the entry is saved', async () => {
        await openApp();
        await write('Dentist');
        await tap('Add an entry');

        await tap('Save');

        expect(line()).toHaveDisplayValue('');
    });

    it('opens the editor on the day where the text was begun', async () => {
        await openApp();
        await write('Dentist');
        await swipe('left');
        await tap('Add an entry');

        await tap('Save');

        expect(sheetFor('Thursday 18 March')).toBeOnTheScreen();
    });
});

describe('half-typed text', () => {
    it.each([
        ['a swipe', () => swipe('left')],
        ['a new pager', () => tap('Next day').then(() => tap('Next day'))],
        ['the end of the app', (phone) => phone.restart()],
    ])('outlasts %s', async (_name, happen) => {
        const phone = await openApp();
        await write('Buy sta');

        await happen(phone);

        expect(line()).toHaveDisplayValue('Buy sta');
    });

    describe('seen from another sheet', () => {
        beforeEach(async () => {
            await openApp();
            await write('Buy stamps');
            await swipe('left');
        });

        it('names its own day', () => {
            expect(screen.getByText(/^For Thu,? 18 Mar$/)).toBeOnTheScreen();
        });

        it('goes onto its own sheet, which comes back', async () => {
            await pressReturn();

            expect(sheetFor('Thursday 18 March')).toBeOnTheScreen();
            expect(todo('Buy stamps')).toBeOnTheScreen();
        });

        it('can be moved to the sheet in view', async () => {
            await tap('Move to this day');
            await pressReturn();

            expect(sheetFor('Friday 19 March')).toBeOnTheScreen();
            expect(todo('Buy stamps')).toBeOnTheScreen();
        });
    });
});

it('says by how much a title is too long', async () => {
    await openApp();

    await write('a'.repeat(130));

    expect(screen.getByText(/room for 120 characters, and this has 130/)).toBeOnTheScreen();
});

describe('on a full phone', () => {
    it('keeps a to-do that was refused in the line, and says so', async () => {
        const phone = await openApp();
        await write('Buy stamps');
        phone.fillStorage();

        await pressReturn();

        expect(line()).toHaveDisplayValue('Buy stamps');
        expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    });

    it('warns that the text has no spare copy', async () => {
        const phone = await openApp();
        phone.fillStorage();

        await write('Buy sta');

        expect(screen.getByText(/would be lost if the app closed/)).toBeOnTheScreen();
    });
});
