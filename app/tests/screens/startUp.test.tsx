import { screen } from '@testing-library/react-native';
import { GeoVector } from 'astronomy-engine';
import { createPhone } from '../support/phone';
import { openTab, wait } from '../support/user';

let mockCitiesWereRead = false;

jest.mock('@/services/cities/cities.generated.json', () => (mockCitiesWereRead = true));
jest.mock('astronomy-engine', () => {
    const engine = jest.requireActual('astronomy-engine');
    return { ...engine, GeoVector: jest.fn(engine.GeoVector) };
});

beforeEach(async () => {
    const phone = await createPhone({ signedInAs: 'yearly@phaseleaf.test' });
    phone.network.stall();
    // The server has cast its test logins' charts by now.
    jest.mocked(GeoVector).mockClear();
    await phone.launch();
});

it('waits for no network', () => {
    expect(screen.getByText('4 days to full moon')).toBeOnTheScreen();
});

it('loads no cities', () => {
    expect(mockCitiesWereRead).toBe(false);
});

it('computes no planets until Sky is opened', async () => {
    await wait(5000);
    expect(GeoVector).not.toHaveBeenCalled();

    await openTab('Sky');
    await wait(100);

    expect(GeoVector).toHaveBeenCalled();
});
