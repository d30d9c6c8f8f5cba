import { addDays } from '@phaseleaf/astro';
import fc from 'fast-check';
import { createSeriesPhone, every, startClock } from '../support/seriesPhone';

const [FIRST, SECOND, THIRD, FOURTH] = ['2027-03-18', '2027-03-25', '2027-04-01', '2027-04-08'];

let phone: ReturnType<typeof createSeriesPhone>;
let other: typeof phone;
let earlierExport: string;

async function startBothPhones() {
    startClock();
    [phone, other] = [createSeriesPhone(), createSeriesPhone()];
    await phone.add(FIRST, every('week', '2027-04-10'));
    earlierExport = await phone.exportFile();
    await other.importFile(earlierExport);
}

beforeEach(startBothPhones);

it('counts a repeat as one entry', async () => {
    const { entries } = await createSeriesPhone().importFile(earlierExport);

    expect(entries).toEqual({ added: 1, changed: 0 });
});

it('goes on following a series whose file has its moments written with an offset', async () => {
    await phone.changeFrom(SECOND, { title: 'Glazing' });
    await phone.changeOne(THIRD, { title: phone.on(FIRST).title });
    const third = createSeriesPhone();

    await third.importFile((await phone.exportFile()).replaceAll('Z"', '+00:00"'));

    expect(third.on(THIRD)).toEqual(phone.on(THIRD));
});

describe('importing an earlier export', () => {
    it('twice, after a deletion and a restart, neither doubles nor restores', async () => {
        await phone.deleteOne(SECOND);
        await phone.restart();

        await phone.importFile(earlierExport);
        await phone.importFile(earlierExport);

        expect(phone.days()).toEqual([FIRST, THIRD, FOURTH]);
    });

    it.each(['deleteOne', 'deleteFrom'])('restores no edited one after %s', async (remove) => {
        await phone.changeOne(FOURTH, { body: 'Bring the glaze' });
        const file = await phone.exportFile();
        await phone[remove](FOURTH);

        await phone.importFile(file);

        expect(phone.days()).toEqual([FIRST, SECOND, THIRD]);
    });

    it('restores nothing of a series that was deleted whole', async () => {
        await phone.deleteFrom(FIRST);

        await phone.importFile(earlierExport);

        expect(phone.days()).toEqual([]);
    });

    it('does not bring back the old weekday', async () => {
        await phone.changeFrom(THIRD, { startDate: '2027-04-02' });

        await phone.importFile(earlierExport);

        expect(phone.days()).toEqual([FIRST, SECOND, '2027-04-02', '2027-04-09']);
    });

    it('changes nothing after the series was renamed', async () => {
        await phone.changeFrom(FIRST, { title: 'Glazing' });

        const { entries } = await phone.importFile(earlierExport);

        expect(entries).toEqual({ added: 0, changed: 0 });
    });
});

describe('a second phone', () => {
    it('tops up the same entries, so that an import doubles none', async () => {
        await phone.changeFrom(FIRST, every('week'));
        await other.importFile(await phone.exportFile());
        await phone.restart('2027-09-01T09:00Z');
        await other.restart();

        await other.importFile(await phone.exportFile());

        expect(other.days()).toEqual(phone.days());
    });

    it('learns of a deletion', async () => {
        await phone.deleteOne(SECOND);

        await other.importFile(await phone.exportFile());

        expect(other.days()).toEqual([FIRST, THIRD, FOURTH]);
    });

    it('counts a changed series once', async () => {
        await phone.changeFrom(SECOND, { title: 'Glazing' });

        const { entries } = await other.importFile(await phone.exportFile());

        expect(entries).toEqual({ added: 0, changed: 1 });
    });

    it('keeps what it wrote on an occurrence that the first phone deleted', async () => {
        await other.changeOne(SECOND, { body: 'Bring the glaze' });
        await phone.deleteOne(SECOND);

        await other.importFile(await phone.exportFile());

        expect(other.on(SECOND).body).toBe('Bring the glaze');
    });

    it('has the changes of both', async () => {
        await phone.changeFrom(FIRST, { title: 'Glazing' });
        await other.changeFrom(SECOND, { body: 'Front door' });

        await other.importFile(await phone.exportFile());

        expect(other.on(THIRD)).toMatchObject({ title: 'Glazing', body: 'Front door' });
    });

    it('can have its own title back when the first phone renamed the series later', async () => {
        await other.changeFrom(SECOND, { title: 'Throwing' });
        await phone.changeFrom(FIRST, { title: 'Glazing' });

        await other.importFile(await phone.exportFile());

        expect(other.on(SECOND)).toMatchObject({
            title: 'Glazing',
            keptWords: [{ title: 'Throwing' }],
        });
    });
});

describe('after any changes on two phones, and an exchange of exports', () => {
    const ACTIONS = {
        tick: (on, day) => on.tick(day),
        write: (on, day, words) => on.changeOne(day, { body: `${on.on(day).body} ${words}` }),
        rename: (on, day, words) => on.changeFrom(day, { title: `Title ${words.length}` }),
        move: (on, day) => on.changeFrom(day, { startDate: addDays(day, 1) }),
        shorten: (on, day) => on.changeFrom(day, every('week', day)),
        deleteOne: (on, day) => on.deleteOne(day),
        deleteFrom: (on, day) => on.deleteFrom(day),
        importEarlier: (on) => on.importFile(earlierExport),
        importOther: async (on) => on.importFile(await (on === phone ? other : phone).exportFile()),
    };

    const stepsOf = (names) =>
        fc.array(fc.tuple(fc.constantFrom(...names), fc.boolean(), fc.nat(5)), { maxLength: 8 });

    async function play(steps) {
        await startBothPhones();
        const written = [];
        for (const [index, [name, isFirstPhone, place]] of steps.entries()) {
            const on = isFirstPhone ? phone : other;
            const day = on.days()[place % on.days().length];
            if (day) await ACTIONS[name](on, day, `word${index}`);
            if (day && name === 'write') written.push(`word${index}`);
        }
        await other.importFile(await phone.exportFile());
        await phone.importFile(await other.exportFile());
        await other.importFile(await phone.exportFile());
        return written;
    }

    const holds = (names, check) =>
        fc.assert(
            fc.asyncProperty(stepsOf(names), (steps) => play(steps).then(check)),
            {
                seed: 20270318,
                numRuns: 150,
            },
        );

    it('both have entries on the same days', () =>
        holds(Object.keys(ACTIONS), () => expect(other.days()).toEqual(phone.days())));

    it('every word that was not deleted is still there', () =>
        holds(
            Object.keys(ACTIONS).filter((name) => !name.startsWith('delete')),
            (written) => {
                const held = JSON.stringify(phone.all());
                expect(written.filter((word) => !held.includes(word))).toEqual([]);
            },
        ));
});
