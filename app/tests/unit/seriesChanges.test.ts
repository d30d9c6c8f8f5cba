import { keepWords } from '@/services/entries/keptWords';
import { scopesFor } from '@/services/series/scope';
import { at, createSeriesPhone, every, startClock } from '../support/seriesPhone';

const [FIRST, SECOND, THIRD, FOURTH] = ['2027-03-18', '2027-03-25', '2027-04-01', '2027-04-08'];
const WEEKS = [FIRST, SECOND, THIRD, FOURTH];
const UNTIL = '2027-04-10';

let phone: ReturnType<typeof createSeriesPhone>;

const each = (field) => WEEKS.map((date) => phone.on(date)?.[field]);

beforeEach(async () => {
    startClock();
    phone = createSeriesPhone();
    await phone.add(FIRST, { body: 'Side door', ...every('week', UNTIL) });
});

it('ticks each occurrence on its own', async () => {
    await phone.tick(SECOND);

    expect(each('done')).toEqual([false, true, false, false]);
});

it('keeps the id of an entry that is made to repeat', async () => {
    await phone.add('2027-03-20', {});
    const { id } = phone.on('2027-03-20');

    await phone.changeFrom('2027-03-20', every('month'));

    expect(phone.allOn('2027-03-20')).toMatchObject([{ id }]);
});

describe('this one', () => {
    it('changes no other', async () => {
        await phone.changeOne(SECOND, { title: 'Glazing' });

        expect(each('title')).toEqual(['Pottery', 'Glazing', 'Pottery', 'Pottery']);
    });

    it('is not made again on the day that it was moved from', async () => {
        await phone.changeOne(FOURTH, { startDate: '2027-03-20' });

        expect(phone.days()).toEqual([FIRST, '2027-03-20', SECOND, THIRD]);
    });

    it.each([
        ['day', at('19:00', '21:00')],
        ['fullMoon', { startDate: '2027-04-21' }],
    ])('is the only choice when a repeat each %s is given %j', async (frequency, fields) => {
        await phone.add('2027-04-20', every(frequency));

        expect(scopesFor(phone.draftOn('2027-04-20', fields))).toEqual(['thisOne']);
    });

    it.each(WEEKS)('stays deleted on %s after a restart', async (date) => {
        await phone.deleteOne(date);

        await phone.restart();

        expect(phone.days()).toEqual(WEEKS.filter((week) => week !== date));
    });
});

describe('this and later, on the same days', () => {
    it('leaves the earlier ones alone', async () => {
        await phone.changeFrom(SECOND, { title: 'Glazing' });

        expect(each('title')).toEqual(['Pottery', 'Glazing', 'Glazing', 'Glazing']);
    });

    it('keeps their ids, and so their events in the calendar', async () => {
        const ids = each('id');

        await phone.changeFrom(SECOND, at('19:00', '21:00'));

        expect(each('id')).toEqual(ids);
    });

    it('keeps a tick', async () => {
        await phone.tick(THIRD);

        await phone.changeFrom(SECOND, { title: 'Glazing' });

        expect(phone.on(THIRD)).toMatchObject({ title: 'Glazing', done: true });
    });

    it('keeps the words of one that was edited, and changes the rest of it', async () => {
        await phone.changeOne(THIRD, { body: 'Bring the glaze' });

        await phone.changeFrom(SECOND, { body: 'Front door', reminder: 'dayBefore' });

        expect(phone.on(THIRD)).toMatchObject({ body: 'Bring the glaze', reminder: 'dayBefore' });
    });

    it('spreads only what was changed this time', async () => {
        await phone.changeOne(SECOND, { body: 'Bring the glaze' });

        await phone.changeFrom(SECOND, { title: 'Glazing' });

        expect(phone.on(THIRD)).toMatchObject({ title: 'Glazing', body: 'Side door' });
    });

    it('does not undo another change that starts later', async () => {
        await phone.changeFrom(FOURTH, { title: 'Glazing' });

        await phone.changeFrom(SECOND, { body: 'Front door' });

        expect(phone.on(FOURTH)).toMatchObject({ title: 'Glazing', body: 'Front door' });
    });

    it('brings no deleted one back', async () => {
        await phone.deleteOne(THIRD);

        await phone.changeFrom(FIRST, { title: 'Glazing' });

        expect(phone.days()).toEqual([FIRST, SECOND, FOURTH]);
    });

    it('reaches those that a later top-up adds', async () => {
        await phone.changeFrom(SECOND, { title: 'Glazing', ...every('week') });

        await phone.restart('2028-01-01T09:00Z');

        expect(phone.on('2028-12-28').title).toBe('Glazing');
    });

    it('keeps the 31st when it is made on 28 February', async () => {
        await phone.add('2027-01-31', every('month'));

        await phone.changeFrom('2027-02-28', { title: 'Rent' });

        expect(phone.on('2027-03-31').title).toBe('Rent');
    });

    it('can end the repeat sooner', async () => {
        await phone.changeFrom(FIRST, every('week', SECOND));

        expect(phone.days()).toEqual([FIRST, SECOND]);
    });

    it('can let a repeat that was ended go on', async () => {
        await phone.deleteFrom(THIRD);

        await phone.changeFrom(FIRST, every('week', FOURTH));

        expect(phone.days()).toEqual(WEEKS);
    });
});

describe('this and later, on other days', () => {
    const toFridays = () => phone.changeFrom(SECOND, { startDate: '2027-03-26' });

    it('moves to another weekday', async () => {
        await toFridays();

        expect(phone.days()).toEqual([FIRST, '2027-03-26', '2027-04-02', '2027-04-09']);
    });

    it('takes another frequency', async () => {
        await phone.changeFrom(SECOND, every('twoWeeks', UNTIL));

        expect(phone.days()).toEqual([FIRST, SECOND, FOURTH]);
    });

    it('stops repeating', async () => {
        await phone.changeFrom(SECOND, { repeat: null });

        expect(phone.days()).toEqual([FIRST, SECOND]);
    });

    it('keeps the last one when it is moved past the end date', async () => {
        await phone.changeFrom(FOURTH, { startDate: '2027-04-20' });

        expect(phone.days()).toEqual([FIRST, SECOND, THIRD, '2027-04-20']);
    });

    it('leaves one with words of its own on its day', async () => {
        await phone.changeOne(THIRD, { body: 'Bring the glaze' });

        await toFridays();

        expect(phone.on(THIRD)).toMatchObject({ body: 'Bring the glaze', series: null });
    });

    it('does not double a ticked one that the new days include', async () => {
        await phone.tick(FOURTH);

        await phone.changeFrom(SECOND, every('twoWeeks', UNTIL));

        expect(phone.allOn(FOURTH)).toMatchObject([{ done: true }]);
    });

    it('brings no deleted one back', async () => {
        await phone.deleteOne(FOURTH);

        await phone.changeFrom(SECOND, every('twoWeeks', UNTIL));

        expect(phone.days()).toEqual([FIRST, SECOND]);
    });

    it('repeats the series’ words, not those of the one that was moved', async () => {
        await phone.changeOne(SECOND, { body: 'Bring the glaze' });

        await toFridays();

        expect(phone.on('2027-04-02').body).toBe('Side door');
    });

    it.each([SECOND, THIRD])('loses no kept words of the one on %s', async (date) => {
        const words = { title: 'Clay', body: '' };
        await phone.stores().entries.save(keepWords(phone.on(date), words, 'fromImport'));

        await toFridays();

        expect(phone.all().flatMap(({ keptWords }) => keptWords)).toMatchObject([words]);
    });
});

describe('deleting this and later', () => {
    it('takes ticked and edited ones too', async () => {
        await phone.tick(THIRD);
        await phone.changeOne(FOURTH, { body: 'Bring the glaze' });

        await phone.deleteFrom(SECOND);

        expect(phone.days()).toEqual([FIRST]);
    });

    it('takes the draft of a later one', async () => {
        await phone.stores().drafts.save(phone.draftOn(THIRD, { body: 'Half a thought' }));

        await phone.deleteFrom(SECOND);

        expect(phone.stores().drafts.get().all()).toEqual([]);
    });

    it('from the first leaves none of its words for an export', async () => {
        await phone.changeFrom(SECOND, { title: 'Glazing' });

        await phone.deleteFrom(FIRST);

        expect(await phone.exportFile()).not.toMatch(/Pottery|Glazing|Side door/);
    });
});

describe('when the app is ended half way', () => {
    const WRITES = [0, 1, 2, 3, 4, 5, 6];

    it.each([1, 2, 3])(
        'a new repeat is whole at the next start (after %i writes)',
        async (count) => {
            const other = createSeriesPhone();

            await other.endAfterWrites(count, () => other.add(FIRST, every('week', UNTIL)));

            expect(other.days()).toEqual(WEEKS);
        },
    );

    it.each([1, 2, 3])('a change reaches all later ones (after %i writes)', async (count) => {
        await phone.endAfterWrites(count, () => phone.changeFrom(SECOND, { title: 'Glazing' }));

        expect(each('title')).toEqual(['Pottery', 'Glazing', 'Glazing', 'Glazing']);
    });

    it.each(WRITES)('saving the draft again doubles nothing (after %i writes)', async (count) => {
        const draft = phone.draftOn(SECOND, { startDate: '2027-03-26' });
        await phone.endAfterWrites(count, () => phone.save(draft, 'thisAndLater'));

        await phone.save(draft, 'thisAndLater');

        expect(phone.days()).toEqual([FIRST, '2027-03-26', '2027-04-02', '2027-04-09']);
    });

    it.each([1, 2, 3])('a deletion is finished (after %i writes)', async (count) => {
        await phone.changeOne(FOURTH, { body: 'Bring the glaze' });

        await phone.endAfterWrites(count, () => phone.deleteFrom(SECOND));

        expect(phone.days()).toEqual([FIRST]);
    });
});
