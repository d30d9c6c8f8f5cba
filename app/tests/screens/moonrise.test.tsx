import { fireEvent, screen } from '@testing-library/react-native';
import { openApp } from '../support/phone';
import { settle, tap, type, wait } from '../support/user';

const TIMES = /^(Rises|Sets) \d/;

async function chooseInSettings(city: string) {
    await tap('Settings');
    await tap(/Where you are/);
    await type('Find a place', city);
    await wait(1000);
    fireEvent.press(screen.getAllByText(city)[0]);
    await settle();
    await tap('Back');
}

async function chooseBirthplaceOnMoon() {
    await tap(/\d%/);
    await tap(/Where you are/);
    await tap(/Use my birthplace/);
}

it('gives no times until a place is chosen', async () => {
    await openApp({ zone: 'Europe/Berlin' });

    expect(screen.queryByText(TIMES)).toBeNull();
});

it.each([
    ['London', 'Europe/London', '2027-03-22', 'Sets 05:39 · Rises 18:48'],
    ['London', 'Europe/London', '2027-03-26', 'Sets 06:50'],
    ['London', 'Europe/London', '2027-03-28', 'Rises 02:15 · Sets 09:03'],
    ['Tromsø', 'Europe/Oslo', '2027-01-07', 'Down all day'],
    ['Tromsø', 'Europe/Oslo', '2027-01-21', 'Up all day'],
    ['Tromsø', 'Europe/Oslo', '2027-08-02', /^Sets 00:0\d · Rises 01:0\d · Sets 22:2\d$/],
])('gives %s (%s) on %s as “%s”', async (city, zone, date, line) => {
    await openApp({ now: `${date}T09:00:00Z`, zone });

    await chooseInSettings(city);

    expect(screen.getByText(line)).toBeOnTheScreen();
});

it('says on Moon when a full moon rises', async () => {
    await openApp({ now: '2027-03-22T09:00:00Z' });
    await chooseInSettings('London');

    await tap(/Read and reflect/);

    expect(screen.getByText('Monday 22 March, 10:44 · rises 18:48')).toBeOnTheScreen();
});

it('stays to say so when the place could not be stored', async () => {
    const phone = await openApp({ zone: 'Europe/Berlin' });
    phone.fillStorage();

    await chooseBirthplaceOnMoon();

    expect(screen.getByText(/free space/)).toBeOnTheScreen();
    expect(screen).toHavePathname('/place');
});

describe('with the birthplace, Berlin, chosen offline', () => {
    let phone;

    beforeEach(async () => {
        phone = await openApp({ zone: 'Europe/Berlin' });
        phone.network.goOffline();
        await chooseBirthplaceOnMoon();
        await tap('Back');
    });

    it('gives the times after a restart', async () => {
        await phone.restart();

        expect(screen.getByText(TIMES)).toBeOnTheScreen();
    });

    it('gives them in another zone with the same clock', async () => {
        await phone.travelTo('Europe/Paris');

        expect(screen.getByText(TIMES)).toBeOnTheScreen();
    });

    it('leaves them out while the phone’s clock differs', async () => {
        await phone.travelTo('Europe/London');

        expect(screen.queryByText(TIMES)).toBeNull();
    });

    it('offers on Moon to change the place while the phone’s clock differs', async () => {
        await phone.travelTo('Europe/London');

        await tap(/\d%/);

        expect(screen.getByRole('button', { name: /Change the place/ })).toBeOnTheScreen();
    });

    it('leaves them out on request', async () => {
        await tap('Settings');
        await tap(/Where you are/);

        await tap('Leave the times out');
        await tap('Back');

        expect(screen.queryByText(TIMES)).toBeNull();
    });
});
