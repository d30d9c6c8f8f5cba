import { createStandInNotifier } from '@phaseleaf/dev-stand-ins/notifier';
import { createMemoryStorage } from '@phaseleaf/dev-stand-ins/storage';
import { TypedPicker } from '@phaseleaf/dev-stand-ins/TypedPicker';
import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { ServicesContext } from '@/contexts/ServicesContext';
import { phoneCalendar } from '@/phone/calendar';
import { Pager } from '@/phone/Pager';
import { systemCalendar } from './fakeExpoCalendar';
import { settle } from './user';

export type Phone = ReturnType<typeof createPhone>;

/** A phone with the app installed: real routes, pager and calendar adapter; stand-ins for the rest. */
export function createPhone({
    now = '2027-03-18T09:00:00Z',
    zone = 'Europe/London',
    locale = 'en-GB',
    uses24Hours = true,
    firstWeekday = 1,
    allowsNotifications = true,
} = {}) {
    jest.useFakeTimers({ now: new Date(now) });
    systemCalendar.setZone(zone);

    const region = { zone, locale, uses24Hours, firstWeekday };
    const appStateListeners = new Set<(state) => void>();
    jest.mocked(AppState.addEventListener).mockImplementation((_event, listener) => {
        appStateListeners.add(listener);
        return { remove: () => appStateListeners.delete(listener) };
    });

    const services = {
        storage: createMemoryStorage(),
        readRegion: () => ({ ...region }),
        calendar: phoneCalendar,
        notifier: createStandInNotifier(() => allowsNotifications),
        files: { share: jest.fn().mockResolvedValue(undefined), pick: jest.fn() },
        confirm: jest.fn().mockResolvedValue(true),
        Pager,
        Picker: TypedPicker,
    };

    async function launch(initialUrl = '/') {
        renderRouter('app/app', {
            initialUrl,
            wrapper: ({ children }) => (
                <ServicesContext value={services}>{children}</ServicesContext>
            ),
        });
        await settle();
    }

    async function setAppState(state: 'active' | 'background') {
        await act(async () => [...appStateListeners].forEach((listener) => listener(state)));
        await settle();
    }

    return {
        ...services,
        launch,
        background: () => setAppState('background'),
        foreground: () => setAppState('active'),
        async restart(initialUrl?: string) {
            screen.unmount();
            await launch(initialUrl);
        },
        async travelTo(newZone: string) {
            region.zone = newZone;
            systemCalendar.setZone(newZone);
            await setAppState('active');
        },
        fillStorage: () =>
            jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('Disk full')),
    };
}

export async function openApp(options: Parameters<typeof createPhone>[0] & { url?: string } = {}) {
    const phone = createPhone(options);
    await phone.launch(options.url);
    return phone;
}
