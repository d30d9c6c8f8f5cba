import { screen } from '@testing-library/react-native';
import { createPhone } from '../support/phone';
import { openTab, wait } from '../support/user';

let mockCitiesWereRead = false;

jest.mock('@/services/cities/cities.generated.json', () => (mockCitiesWereRead = true));

const locatePlanet = jest.spyOn(jest.requireActual('astronomy-engine'), 'GeoVector');

beforeEach(async () => {
    const phone = await createPhone({ signedInAs: 'yearly@phaseleaf.test' });
    phone.network.stall();
    // The server has cast its test logins' charts by now.
    locatePlanet.mockClear();
    await phone.launch();
});

it('waits for no network', () => {
    expect(screen.getByText('4 days to full moon')).toBeOnTheScreen();
});

it('loads no cities', () => {
    expect(mockCitiesWereRead).toBe(false);
});

it('computes no planets', async () => {
    await wait(5000);

    expect(locatePlanet).not.toHaveBeenCalled();
});

it('leaves the planets for Sky to compute', async () => {
    await openTab('Sky');
    await wait(100);

    expect(locatePlanet).toHaveBeenCalled();
});
