import { isZone, momentAt, type CalendarDate } from '@phaseleaf/astro';
import { z } from 'zod';
import type { StorageServices } from '../services';
import { userKey } from '../storage/keys';
import { createStoredValue } from '../storage/storedValue';

const placeSchema = z.object({
    name: z.string(),
    lat: z.number().min(-90).max(90),
    lon: z.number().min(-180).max(180),
    tz: z.string().refine(isZone),
});

/** The city that the user chose for moonrise and moonset. It never leaves the phone. */
export type Place = z.infer<typeof placeSchema>;

export function createPlaceStore(services: StorageServices, storageId: string) {
    return createStoredValue<Place | null>(services, {
        key: userKey(storageId, 'place'),
        format: { schema: placeSchema.nullable(), upgrades: [] },
        initial: null,
    });
}

/** Compares what the clocks show, since a phone in Oslo may well be set to Berlin's zone. */
export function sharesClock(place: Place, zone: string, date: CalendarDate): boolean {
    return momentAt(date, '12:00', place.tz).getTime() === momentAt(date, '12:00', zone).getTime();
}
