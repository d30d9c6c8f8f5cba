import { fixedOffsetZone, isZone } from '@phaseleaf/astro';
import { getCalendars, getLocales } from 'expo-localization';
import type { Region } from '@/services/ports/region';

export function readRegion(): Region {
    const [{ timeZone, uses24hourClock, firstWeekday }] = getCalendars();
    const [{ languageTag, languageCode, regionCode }] = getLocales();

    return {
        zone: timeZone && isZone(timeZone) ? timeZone : zoneOfPresentOffset(),
        // On iOS the region is a setting of its own, and the language's tag may name another.
        locale: regionCode ? `${languageCode}-${regionCode}` : languageTag,
        uses24Hours: uses24hourClock ?? true,
        // The phone counts from Sunday as 1.
        firstWeekday: (firstWeekday ?? 2) - 1,
    };
}

/** For a zone that is newer than our tables. */
function zoneOfPresentOffset(): string {
    return fixedOffsetZone(-new Date().getTimezoneOffset());
}
