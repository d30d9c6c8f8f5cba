import { leftovers, moveLeftovers } from '@/services/entries/leftovers';
import { createSeriesPhone, every, startClock } from '../support/seriesPhone';

const TODAY = '2027-03-18';

let phone: ReturnType<typeof createSeriesPhone>;

const leftOn = (today) => leftovers(phone.stores().entries.get(), today).map(({ date }) => date);

beforeEach(() => {
    startClock();
    phone = createSeriesPhone();
});

it('are the unticked to-dos of earlier days, however old', async () => {
    await phone.add('2019-01-01', {});
    await phone.add('2027-03-15', { type: 'note' });
    await phone.add('2027-03-16', {});
    await phone.tick('2027-03-16');
    await phone.add(TODAY, {});

    expect(leftOn(TODAY)).toEqual(['2019-01-01']);
});

describe('of a repeating to-do', () => {
    beforeEach(() => phone.add('2027-03-01', every('week')));

    it('is only the latest missed one', () => {
        expect(leftOn(TODAY)).toEqual(['2027-03-15']);
    });

    it('is none when today has its own', () => {
        expect(leftOn('2027-03-22')).toEqual([]);
    });

    it('is none once the latest has been ticked', async () => {
        await phone.tick('2027-03-15');

        expect(leftOn(TODAY)).toEqual([]);
    });

    it('is none once it has been moved to today', async () => {
        await moveLeftovers(phone.stores().entries, TODAY);

        expect(leftOn(TODAY)).toEqual([]);
    });

    it('moves alone, and the repeat keeps its weekday', async () => {
        await moveLeftovers(phone.stores().entries, TODAY);

        await phone.restart();

        expect(phone.days().slice(0, 4)).toEqual(['2027-03-01', '2027-03-08', TODAY, '2027-03-22']);
    });
});
