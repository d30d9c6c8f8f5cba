// Pieces of regular expressions over lower-case text with straight apostrophes.
import { anyOf } from '@phaseleaf/contract';

const listed = (words: string) => words.trim().split(/,\s+/);

export const MONTHS = listed(`
    January, February, March, April, May, June, July, August, September, October, November,
    December`);

export const WEEKDAYS = listed('Sunday, Monday, Tuesday, Wednesday, Thursday, Friday, Saturday');

export const NUMBERS = listed(`
    one, two, three, four, five, six, seven, eight, nine, ten, eleven, twelve, thirteen, fourteen,
    fifteen, sixteen, seventeen, eighteen, nineteen, twenty`);

export const ORDINALS = listed(`
    first, second, third, fourth, fifth, sixth, seventh, eighth, ninth, tenth, eleventh, twelfth,
    thirteenth, fourteenth, fifteenth, sixteenth, seventeenth, eighteenth, nineteenth, twentieth,
    twenty-first, twenty-second, twenty-third, twenty-fourth, twenty-fifth, twenty-sixth,
    twenty-seventh, twenty-eighth, twenty-ninth, thirtieth, thirty-first`);

/** The month in which each season starts north of the equator. */
export const SEASON_STARTS: Record<string, number> = {
    spring: 3,
    summer: 6,
    autumn: 9,
    fall: 9,
    winter: 12,
};

export const FIXED_HOLIDAYS = [
    { words: '(christmas|xmas)( day)?', month: 12, day: 25 },
    { words: '(christmas|xmas) eve', month: 12, day: 24 },
    { words: 'boxing day', month: 12, day: 26 },
    { words: "new year'?s eve", month: 12, day: 31 },
    { words: "new year'?s( day)?", month: 1, day: 1 },
    { words: "valentine'?s( day)?", month: 2, day: 14 },
    { words: 'halloween', month: 10, day: 31 },
];

/** Their dates depend on the year, the country, the faith or the person. */
export const MOVABLE_TIME = anyOf(`
    easter, lent, thanksgiving, diwali, holi, ramadan, eid, passover, hanukkah, (\\w+ )?new year,
    (mother|father)'?s day, (labou?r|memorial|independence|may) day, pay ?day, half[ -]term,
    (bank|public) holiday( weekend| monday)?, (school |summer )?holidays, (spring|winter) break,
    q[1-4], term, semester, solstice, equinox, eclipse, (mercury )?retrograde, (waxing|waning) moon`);

export const MONTH = anyOf(`${MONTHS.join(', ').toLowerCase()},
    jan, feb, mar, apr, jun, jul, aug, sept?, oct, nov, dec`);
export const WEEKDAY = anyOf(WEEKDAYS.join(', ').toLowerCase());
export const SEASON = anyOf(Object.keys(SEASON_STARTS).join(', '));
export const ORDINAL = anyOf(`\\d\\d?(?:st|nd|rd|th), ${ORDINALS.join(', ')}`);
export const DAY = anyOf(`${ORDINAL}, \\d\\d?`);
export const YEAR = anyOf('(19|20)\\d\\d, (this|next|last) year');
export const COUNT = anyOf(`\\d{1,3}, (a )?couple( of)?, (a )?few, an?, ${NUMBERS.join(', ')}`);
export const UNIT = anyOf('day, week, fortnight, month, year');

/** After one of these, a word with two meanings, such as "May" or "spring", is a time. */
export const TIME_CUE = anyOf(`
    in, on, at, for, by, before, after, until, till, from, between, during, over, around, of, this,
    next, last, early, mid, late, not, except`);

/** What follows a whole time, and so tells "on the 2nd" from "on the 2nd floor". */
export const PHRASE_END = `(?=$| ?[^\\w' ]| ${anyOf(`
    ${TIME_CUE}, or, and, but, to, through, with, when, what, whats, which, if, so, i, we, is, be, a,
    the, good, ok, would, should, please, ideally, maybe, onwards?, because`)}\\b)`;

const ALSO_A_NAME = anyOf('april, may, june, august, jan, summer, autumn');

/** Everyday phrases that hold a time word and name no time. */
export const NOT_A_TIME = anyOf(`
    (?<!\\b(${TIME_CUE}|${DAY}|or|and) )may (i|we|be|have|not|need|want|as well),
    (i|we|it|he|she|they|you|that|when) may,
    (?<!\\b(${TIME_CUE}|${DAY}|or|and|${MONTH} to) )march (in|on|for|with|against|to|through|down|at)(?! the ${DAY}),
    (the|a|protest|pride|climate|peace|i|we|(day|time|when) to) march(?! (wedding|date|${DAY})),
    ${anyOf(`
        with, visit, see, call, ring, tell, ask, meet, text, marry, invite, take, dump, thank,
        aunt, auntie, friend, sister, daughter, (talk|speak|propose|write|apologi[sz]e|sorry) to,
        (present|gift|card|flowers|cake|ring) for`)} ${ALSO_A_NAME}(?! ${DAY}\\b),
    ${ALSO_A_NAME}'s, del mar, cape may, (saturday|weekend) job, sunday school,
    (?<!(first|last) )(day|time) of (the )?(week|month|year), (my|our|his|her) (last|next) ${UNIT},
    (?<=(move|moving|lie|sleep|check|it|them) )in(?= (on|in|at|next|this|today|tomorrow|${WEEKDAY})\\b),
    24/7, 50/50, 1/2 (marathon|day), too soon, as soon as(?! possible| i can)`);

/** These come round each day, so "after work on Friday" still means Friday. */
export const DAILY_EVENT = anyOf(`
    work, school, class, church, breakfast, lunch, dinner, bed, dark, noon, midnight, sunset,
    sunrise, the gym, my shift, party, \\d\\w*`);

/** "A haircut for my interview on Monday" has to come before the interview. */
export const PREPARING = anyOf(`
    buy\\w*, shop\\w*, order, pack\\w*, prep\\w*, revis\\w+, study\\w*, practi[sc]e, rehearse,
    sav(e|ing), train(ing)?, ready, fit, shape, hair\\w*, trim, nails, tan, bake, plant, clean, tidy`);

export const OCCASION = anyOf(`
    interview, wedding, exams?, test, trip, holiday, vacation, flight, move, party, presentation,
    meeting, date, birthday, anniversary, race, marathon, audition, graduation, visit`);

export const SHORT_FORMS = {
    tomorrow: 'tomm?orr?ow, tmrw?, tmw, 2moro, 2morrow, tomoz',
    tonight: 'tonite, 2nite',
    next: 'nxt, nex, nexy, enxt, netx',
    week: 'wk, wek, weeek, (?<=(next|this) )(weak|wee)',
    weeks: 'wks',
    weekend: 'wke?nd, week[ -]end',
    month: 'mn?th, mounth, motnh',
    March: 'marhc, mrach, (?<=in )mach',
    April: 'apirl, arpil, aprl',
    August: 'agust, augst, auguts',
};
