import { at, createSeriesPhone, every, startClock } from '../support/seriesPhone';

beforeEach(startClock);

async function phoneWith(date, fields, zone?) {
    const phone = createSeriesPhone(zone);
    await phone.add(date, fields);
    return phone;
}

it.each([
    ['day', '2027-03-18', ['2027-03-18', '2027-03-19', '2027-03-20']],
    ['week', '2027-03-18', ['2027-03-18', '2027-03-25', '2027-04-01']],
    ['twoWeeks', '2027-03-18', ['2027-03-18', '2027-04-01', '2027-04-15']],
    ['month', '2027-01-31', ['2027-01-31', '2027-02-28', '2027-03-31']],
    ['year', '2024-02-29', ['2024-02-29', '2027-02-28', '2028-02-29']],
    ['newMoon', '2027-03-18', ['2027-04-07', '2027-05-06', '2027-06-04']],
    ['fullMoon', '2027-03-22', ['2027-03-22', '2027-04-20', '2027-05-20']],
])('a repeat each %s from %s falls on %j', async (frequency, date, days) => {
    const phone = await phoneWith(date, every(frequency));

    expect(phone.days().slice(0, 3)).toEqual(days);
});

it('puts a yearly repeat from 29 February 2028 on 28 February 2029', async () => {
    const phone = await phoneWith('2028-02-29', every('year'));

    await phone.restart('2028-03-01T09:00Z');

    expect(phone.days()).toEqual(['2028-02-29', '2029-02-28']);
});

it('includes the end date', async () => {
    const phone = await phoneWith('2027-03-18', every('week', '2027-04-01'));

    expect(phone.days()).toEqual(['2027-03-18', '2027-03-25', '2027-04-01']);
});

it('fills the pad to its last sheet', async () => {
    const phone = await phoneWith('2027-03-18', every('day'));

    expect(phone.days().at(-1)).toBe('2028-03-18');
});

it('fills the pad again after three years away, and not the years that it cannot reach', async () => {
    const phone = await phoneWith('2027-06-01', every('year'));

    await phone.restart('2030-03-18T09:00Z');

    expect(phone.days()).toEqual(['2027-06-01', '2029-06-01', '2030-06-01']);
});

it('leaves no gap after the phone’s clock was years ahead for a while', async () => {
    const phone = await phoneWith('2027-06-01', every('year'));
    await phone.restart('2030-03-18T09:00Z');

    await phone.restart('2027-07-01T09:00Z');

    expect(phone.days()).toContain('2028-06-01');
});

it('repeats an all-day appointment with all of its days', async () => {
    const weekend = { type: 'appointment', allDay: true, endDate: '2027-03-21' };
    const phone = await phoneWith('2027-03-20', { ...weekend, ...every('twoWeeks') });

    expect(phone.on('2027-04-04').span).toMatchObject({ first: '2027-04-03', last: '2027-04-04' });
});

describe('when the clocks change', () => {
    it('a weekly 19:00 from 18 March is still 19:00 on 1 April', async () => {
        const phone = await phoneWith('2027-03-18', { ...at('19:00', '21:00'), ...every('week') });

        expect(phone.timesOn('2027-04-01')).toBe('19:00–21:00');
    });

    it.each([
        ['2027-03-14', '03:30–04:30'],
        ['2027-03-21', '02:30–03:30'],
    ])('a weekly 02:30 in Los Angeles is on %s at %s', async (date, times) => {
        const fields = { ...at('02:30', '03:30'), ...every('week') };
        const phone = await phoneWith('2027-03-07', fields, 'America/Los_Angeles');

        expect(phone.timesOn(date)).toBe(times);
    });

    it('a weekly night shift still ends at 06:00', async () => {
        const night = { ...at('22:00', '06:00'), endDate: '2027-03-21' };
        const phone = await phoneWith('2027-03-20', { ...night, ...every('week') });

        expect(phone.timesOn('2027-03-27')).toBe('22:00–06:00');
    });
});

describe('a repeat at each full moon', () => {
    const inSeptember = (phone) => phone.days().filter((day) => day.startsWith('2027-09'));

    it('is on 16 September in London, where that moon is full just after midnight', async () => {
        const phone = await phoneWith('2027-03-18', every('fullMoon'));

        expect(inSeptember(phone)).toEqual(['2027-09-16']);
    });

    it('goes along to the moon’s sheet in New York', async () => {
        const phone = await phoneWith('2027-03-18', every('fullMoon'));

        await phone.travelTo('America/New_York');

        expect(inSeptember(phone)).toEqual(['2027-09-15']);
    });
});

it('tops up a London class at its London time while the phone is in New York', async () => {
    const phone = await phoneWith('2027-03-18', { ...at('19:00', '21:00'), ...every('week') });
    await phone.travelTo('America/New_York');

    await phone.restart('2027-06-01T09:00Z');

    expect(phone.timesOn('2028-05-04')).toBe('14:00–16:00');
});
