import type { ProductId, ProfileUpdate } from '@phaseleaf/contract';
import { randomUUID } from 'node:crypto';
import type { StandInReceipt } from '../../../dev/stand-ins/receipt';

/** A Wednesday. */
export const NOW = new Date('2027-03-10T12:00:00Z');

export const ANA = 'ana@example.com';
export const BEN = 'ben@example.com';
export const CAI = 'cai@example.com';

export const OSLO_BIRTH: ProfileUpdate = {
    birthDate: '1962-07-21',
    birthTime: '17:45',
    birthTimeSource: 'known',
    birthPlace: { name: 'Oslo, Norway', lat: 59.91, lon: 10.75, tz: 'Europe/Oslo' },
};

/** The clocks showed this time twice. */
export const PARIS_BIRTH: ProfileUpdate = {
    birthDate: '1998-10-25',
    birthTime: '02:30',
    birthTimeSource: 'known',
    birthPlace: { name: 'Paris, France', lat: 48.85, lon: 2.35, tz: 'Europe/Paris' },
};

export function receiptFor(productId: ProductId, changes: Partial<StandInReceipt> = {}): string {
    const expiresAt = productId === 'birthTimeUnlock' ? null : '2027-04-10T12:00:00.000Z';
    const receipt: StandInReceipt = {
        store: 'stand-in',
        purchaseId: randomUUID(),
        productId,
        expiresAt,
    };
    return JSON.stringify({ ...receipt, ...changes });
}

export function inParallel<T>(count: number, work: (index: number) => Promise<T>): Promise<T[]> {
    return Promise.all(Array.from({ length: count }, (_, index) => work(index)));
}
