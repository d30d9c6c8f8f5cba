/** The line for a house is at its number minus one. */
export const HOUSE_LINES: readonly string[] = [
    'The moon is in your first house, which is about you and fresh starts.',
    'The moon is in your second house, the place of what you own and value.',
    'The moon is in your third house, home to talk, errands and neighbours.',
    'The moon is in your fourth house, which is about home and your roots.',
    'The moon is in your fifth house, the place of play and making things.',
    'The moon is in your sixth house, home to habits and everyday tasks.',
    'The moon is in your seventh house, which is about close company.',
    'The moon is in your eighth house, the place of trust and what is shared.',
    'The moon is in your ninth house, home to learning and far-off places.',
    'The moon is in your tenth house, which is about aims and reputation.',
    'The moon is in your eleventh house, the place of friends and hopes.',
    'The moon is in your twelfth house, home to rest, dreams and time alone.',
];
