import { isZone } from '@phaseleaf/astro';
import { getCalendars, getLocales } from 'expo-localization';
import type { Region } from '@/services/ports/region';

export function readRegion(): Region {
    const [{ timeZone, uses24hourClock, firstWeekday }] = getCalendars();
    const [{ languageTag }] = getLocales();

    return {
        zone: timeZone && isZone(timeZone) ? timeZone : fixedOffsetZone(),
        locale: languageTag,
        uses24Hours: uses24hourClock ?? true,
        // The phone counts from Sunday as 1.
        firstWeekday: (firstWeekday ?? 2) - 1,
    };
}

/** For a zone that our tables lack. `Etc/GMT+5` is five hours behind UTC. */
function fixedOffsetZone(): string {
    const hoursBehind = Math.round(new Date().getTimezoneOffset() / 60);
    return `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}`;
}
