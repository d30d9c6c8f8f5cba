/** Each line must hold for the faintest eclipse of its kind, and wherever the reader lives. */
export const ECLIPSE_LINES: Record<'solar' | 'lunar', string> = {
    solar: 'This new moon is also a solar eclipse: it lines up so closely with the sun that its shadow touches part of the Earth, perhaps a long way from you.',
    lunar: 'This full moon is also a lunar eclipse: it meets the Earth’s shadow and dims for a while, sometimes too faintly to notice, whether or not it is in your sky.',
};
