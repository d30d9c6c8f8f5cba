import { createMemoryStorage } from '@phaseleaf/dev-stand-ins/storage';
import { createLinkStore } from '@/services/calendar/links';
import { wholeDay } from '@/services/entries/span';
import { logError } from '../support/errorLog';

const id = '0b0e3a52-6f0c-4c43-9f55-3f7f0d6f2a11';
const lastSeen = { title: 'Dentist', body: '', span: wholeDay('2027-03-18') };

it.each([
    ['new', { state: 'linked', eventId: null, lastSeen: null }],
    ['sending', { state: 'linked', eventId: null, lastSeen }],
    ['linked', { state: 'linked', eventId: '7', lastSeen }],
    ['recurring', { state: 'recurring', eventId: '7', lastSeen }],
    ['removed', { state: 'removed', eventId: '7', lastSeen }],
])('reads a link of the first release as %s', async (state, fields) => {
    const storage = createMemoryStorage();
    const stored = { version: 1, record: { id, ...fields } };
    await storage.setItem(`user:ana:link:${id}`, JSON.stringify(stored));
    const links = createLinkStore({ storage, logError }, 'ana');

    await links.load();

    expect(links.get().byId(id).state).toBe(state);
});
