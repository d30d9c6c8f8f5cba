import { signAt } from '../src';

it.each([
    [0, 'Aries'],
    [29.999, 'Aries'],
    [30, 'Taurus'],
    [359.999, 'Pisces'],
    [360, 'Aries'],
    [-1, 'Pisces'],
])('puts %d° in %s', (longitude, sign) => {
    expect(signAt(longitude)).toBe(sign);
});

it('refuses a longitude that is not a number', () => {
    expect(() => signAt(NaN)).toThrow(RangeError);
});
