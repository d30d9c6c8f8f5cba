import { randomUUID } from 'node:crypto';
import { timedSpan } from '@/services/entries/span';

const common = () => ({
    id: randomUUID(),
    body: '',
    reminder: 'never' as const,
    series: null,
    keptWords: [],
    createdAt: '2027-03-01T12:00:00.000Z',
    updatedAt: '2027-03-01T12:00:00.000Z',
});

export const between = (start: string, end: string) => timedSpan(new Date(start), new Date(end));

export function aTodo(fields = {}) {
    return {
        ...common(),
        type: 'todo' as const,
        title: 'Repot the basil',
        date: '2027-03-18',
        done: false,
        ...fields,
    };
}

export function aNote(fields = {}) {
    const words = { title: '', body: 'Walked home by the canal.' };
    return { ...common(), type: 'note' as const, date: '2027-03-18', ...words, ...fields };
}

export function anAppointment(fields = {}) {
    const span = between('2027-03-18T15:00Z', '2027-03-18T16:00Z');
    return { ...common(), type: 'appointment' as const, title: 'Dentist', span, ...fields };
}

export function aReflection(fields = {}) {
    return {
        id: 'full-336',
        kind: 'full',
        sign: 'Libra',
        moment: '2027-03-22T10:44:00.000Z',
        questions: ['What was asked first?', 'What was asked second?'],
        text: 'I said yes again.',
        line: '',
        updatedAt: '2027-03-22T20:00:00.000Z',
        ...fields,
    } as const;
}

export function fileOf(content: string | Uint8Array) {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    return { size: bytes.length, bytes: async () => bytes };
}

const BERLIN = { name: 'Berlin, Germany', lat: 52.5244, lon: 13.4105, tz: 'Europe/Berlin' };

export function aBirth(fields = {}) {
    return {
        birthDate: '1990-07-15',
        birthTime: null,
        birthTimeSource: 'none',
        birthPlace: BERLIN,
        ...fields,
    } as const;
}
