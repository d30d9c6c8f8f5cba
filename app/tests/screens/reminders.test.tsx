import { act, screen } from '@testing-library/react-native';
import { openApp } from '../support/phone';
import { settle, tap } from '../support/user';

async function openAndTurnOn(name: RegExp, options = {}) {
    const phone = await openApp({ url: '/settings', ...options });
    await tap(name, 'switch');
    return phone;
}

it('asks for no permission until a switch is turned on', async () => {
    const { notifier } = await openApp({ url: '/settings' });

    expect(screen.getByRole('switch', { name: /New and full moons/ })).not.toBeChecked();
    expect(await notifier.permission()).toBe('unasked');
});

it('reminds at 19:00 on a full moon day with the piece’s title', async () => {
    const { notifier } = await openAndTurnOn(/New and full moons/);

    expect(notifier.pending()[0]).toMatchObject({
        at: new Date('2027-03-22T19:00:00Z'),
        title: 'What the scales already know',
    });
});

it('opens Moon from a reminder', async () => {
    const { notifier } = await openAndTurnOn(/New and full moons/);

    act(() => notifier.tap(notifier.pending()[0]));
    await settle();

    expect(screen).toHavePathname('/moon/full-336');
});

it('moves reminders to the new zone’s 19:00', async () => {
    const phone = await openAndTurnOn(/New and full moons/);

    await phone.travelTo('Asia/Tokyo');

    expect(phone.notifier.pending()[0].at).toEqual(new Date('2027-03-22T19:00:00+09:00'));
});

it('removes the reminders when the switch is turned off', async () => {
    const { notifier } = await openAndTurnOn(/New and full moons/);

    await tap(/New and full moons/, 'switch');

    expect(notifier.pending()).toEqual([]);
});

it('explains a refusal and leaves the switch off', async () => {
    await openAndTurnOn(/New and full moons/, { allowsNotifications: false });

    expect(screen.getByRole('alert')).toHaveTextContent(/Notifications are off/);
    expect(screen.getByRole('switch', { name: /New and full moons/ })).not.toBeChecked();
});
