/** The last is only for those who do not know their birth time. */
export const STEPS = {
    email: { step: 1, of: 4 },
    code: { step: 2, of: 4 },
    birth: { step: 3, of: 4 },
    testOffer: { step: 4, of: 4 },
};
