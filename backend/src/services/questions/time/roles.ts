import { CUES_AFTER, CUES_BEFORE, SMALL_WORD, type Role } from '../../../content/timeRoles';

const leading = CUES_BEFORE.map(({ role, phrases }) => ({
    role,
    pattern: new RegExp(`\\b${phrases} (${SMALL_WORD} )*$`),
}));
const trailing = CUES_AFTER.map(({ role, phrases }) => ({
    role,
    pattern: new RegExp(`^ ${phrases}\\b`),
}));
const PLAIN_LEAD = new RegExp(`\\b(${SMALL_WORD} )+$`);

/** Also gives the words on either side that belong with the time, such as "not on a". */
export function roleBetween(before: string, after: string) {
    const lead = firstMatch(leading, before);
    const trail = firstMatch(trailing, after);
    return {
        role: trail?.role ?? lead?.role ?? null,
        lead: lead?.words ?? PLAIN_LEAD.exec(before)?.[0] ?? '',
        trail: trail?.words ?? '',
    };
}

function firstMatch(rules: { role: Role; pattern: RegExp }[], text: string) {
    for (const { role, pattern } of rules) {
        const match = pattern.exec(text);
        if (match) return { role, words: match[0] };
    }
    return null;
}
