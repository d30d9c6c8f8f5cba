import {
    addDays,
    dayOfMonth,
    hemisphereOf,
    localDate,
    startOfDay,
    type Hemisphere,
    type MoonDay,
    type PhaseName,
} from '@phaseleaf/astro';
import { i18n } from '@/i18n';
import { createFormats, type Formats } from '../clock/formats';
import { thoughtFor } from '../moon/dayTexts';
import { firstWords } from '../moon/firstWords';
import type { MoonCache } from '../moon/moonCache';
import type { MoonLight } from '../moon/moonShape';
import type { Region } from '../ports/region';

export type WidgetSituation = { now: Date; region: Region; moon: MoonCache };

export type WidgetMoon = MoonLight & { phaseName: PhaseName; hemisphere: Hemisphere };

/** A day as the home screen shows it. Anyone may see that, so nothing here comes from the diary. */
export type WidgetSheet = {
    weekday: string;
    dayNumber: string;
    month: string;
    moon: WidgetMoon;
    phase: string;
    countdown: string;
    thought: string;
    /** The whole sheet, for a screen reader. */
    spoken: string;
};

type TimelineEntry = { from: Date; sheet?: WidgetSheet };

const DAYS_AHEAD = 60;

export function sheetNow({ now, region, moon }: WidgetSituation): WidgetSheet {
    const today = localDate(now, region.zone);
    return sheetOf(moon.day(today, region.zone), region.zone, createFormats(region, today));
}

/** A sheet from each local midnight. The last entry has none, because it stays up indefinitely. */
export function sheetTimeline({ now, region, moon }: WidgetSituation): TimelineEntry[] {
    const { zone } = region;
    const today = localDate(now, zone);
    const format = createFormats(region, today);
    const sheets = Array.from({ length: DAYS_AHEAD + 1 }, (_, offset) => {
        const date = addDays(today, offset);
        return { from: startOfDay(date, zone), sheet: sheetOf(moon.day(date, zone), zone, format) };
    });
    return [...sheets, { from: startOfDay(addDays(today, sheets.length), zone) }];
}

function sheetOf(day: MoonDay, zone: string, format: Formats): WidgetSheet {
    const { date, illumination, waxing, phaseName } = day;
    const phase = i18n.t(`phase.${phaseName}`);
    const countdown =
        day.lunation?.kind === 'full'
            ? i18n.t('widget.fullMoonToday')
            : i18n.t('day.daysToFull', { count: day.daysToFull });
    const thought = firstWords(thoughtFor(date));

    return {
        weekday: format.weekday(date),
        dayNumber: String(dayOfMonth(date)),
        month: format.month(date),
        moon: { illumination, waxing, phaseName, hemisphere: hemisphereOf(zone) },
        phase,
        countdown,
        thought,
        spoken: [format.day(date), phase, countdown, thought].join('. '),
    };
}
