import { allowLogged } from '../support/errorLog';
import { anAppointment, between } from '../support/records';
import { createSyncedDiary } from '../support/syncedDiary';

const dentist = anAppointment({ body: 'Bring the card' });
const inJune = between('2027-06-01T10:00Z', '2027-06-01T11:00Z');

let world: Awaited<ReturnType<typeof createSyncedDiary>>;

const editOnPhone = (change) => world.changeEvents(([event]) => [{ ...event, ...change(event) }]);
const linkState = () => world.diary.links.get().byId(dentist.id).state;

beforeEach(async () => {
    jest.useFakeTimers({ now: new Date('2027-03-18T09:00:00Z') });
    world = await createSyncedDiary();
    await world.save(dentist);
});

it('keeps the text of both sides when both changed', async () => {
    await editOnPhone(({ notes }) => ({ title: 'Dr Rao', notes: `Park behind. ${notes}` }));

    await world.save({ ...dentist, title: 'Hygienist', body: 'Bring the form' });

    expect(world.entry(dentist.id)).toMatchObject({
        title: 'Hygienist',
        body: 'Bring the form\n\nDr Rao\n\nPark behind. Bring the card',
    });
});

it('does not write an edit back that it read from the phone', async () => {
    const update = jest.spyOn(world.calendar, 'updateEvent');
    await editOnPhone(() => ({ title: 'Dr Rao' }));

    await world.sync();

    expect(update).not.toHaveBeenCalled();
});

it('finds its event after the id and the date have both changed', async () => {
    await editOnPhone(() => ({ id: 'new-id', span: inJune }));

    await world.sync();

    expect(world.entry(dentist.id).span).toEqual(inJune);
});

it('reads notes that were typed over the marker', async () => {
    await editOnPhone(() => ({ notes: 'Second floor' }));

    await world.sync();

    expect(world.entry(dentist.id).body).toBe('Second floor');
});

describe('when the id has come to name someone else’s event', () => {
    const stranger = { title: 'Choir', notes: '', span: inJune };

    beforeEach(() => editOnPhone(() => stranger));

    it('leaves the entry as it was', async () => {
        await world.sync();

        expect(world.entry(dentist.id)).toEqual(dentist);
    });

    it('does not change that event', async () => {
        await world.save({ ...dentist, title: 'Hygienist' });

        expect(await world.events()).toMatchObject([stranger]);
    });

    it('does not delete that event', async () => {
        await world.remove(dentist.id);

        expect(await world.events()).toMatchObject([stranger]);
    });
});

it('does not take a failed read for a deleted event', async () => {
    jest.spyOn(world.calendar, 'findEvent').mockRejectedValue(new Error('Busy'));

    expect(await world.sync()).toBe('failed');
    expect(linkState()).toBe('linked');
});

it('does not take a lost permission for a deleted event', async () => {
    await world.setPermission('denied');

    expect(await world.sync()).toBe('denied');
    expect(linkState()).toBe('linked');
});

it('lifts the “removed” mark when the event comes back', async () => {
    const events = await world.events();
    await world.changeEvents(() => []);
    await world.sync();

    await world.changeEvents(() => events);
    await world.sync();

    expect(linkState()).toBe('linked');
});

it('never deletes a series that the user made of our event', async () => {
    await editOnPhone(() => ({ recurring: true }));

    await world.remove(dentist.id);

    expect(await world.events()).toHaveLength(1);
});

it('does not delete the event of an entry that has become unreadable', async () => {
    allowLogged(/is damaged/);
    await world.storage.setItem(`user:ana:entry:${dentist.id}`, '{');
    world.restart();

    await world.sync();

    expect(await world.events()).toHaveLength(1);
});

it('still reads back an event that was made a series', async () => {
    await editOnPhone(() => ({ recurring: true, span: inJune }));

    await world.sync();

    expect(world.entry(dentist.id).span).toEqual(inJune);
});

describe('an imported entry whose event is already on the phone', () => {
    beforeEach(() => world.diary.links.remove(dentist.id));

    it('follows the event if that was moved since the export', async () => {
        await editOnPhone(() => ({ span: inJune }));

        await world.sync();

        expect(world.entry(dentist.id).span).toEqual(inJune);
        expect(await world.events()).toMatchObject([{ span: inJune }]);
    });

    it('keeps an edit made before the first sync', async () => {
        const edit = { title: 'Hygienist', span: inJune };

        await world.save({ ...dentist, ...edit });

        expect(world.entry(dentist.id)).toMatchObject(edit);
        expect(await world.events()).toMatchObject([edit]);
    });
});
