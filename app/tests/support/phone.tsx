import { createDevServer } from '@phaseleaf/dev-server/devServer';
import { createStandInBilling } from '@phaseleaf/dev-stand-ins/billing';
import { createStandInNotifier } from '@phaseleaf/dev-stand-ins/notifier';
import { createStandInPush } from '@phaseleaf/dev-stand-ins/push';
import { createMemoryStorage } from '@phaseleaf/dev-stand-ins/storage';
import { createStandInTokenVault } from '@phaseleaf/dev-stand-ins/tokenVault';
import { createStandInTranscriber } from '@phaseleaf/dev-stand-ins/transcriber';
import { TypedPicker } from '@phaseleaf/dev-stand-ins/TypedPicker';
import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { ServicesContext } from '@/contexts/ServicesContext';
import { phoneCalendar } from '@/phone/calendar';
import { Pager } from '@/phone/Pager';
import { createAuth } from '@/services/account/auth';
import { createErrorLog } from '@/services/errorLog/errorLog';
import { allowLogged, logError } from './errorLog';
import { systemCalendar } from './fakeExpoCalendar';
import { createNetwork } from './network';
import { settle } from './user';

/** The real routes, pager and calendar adapter, talking to the real server over memory. */
export async function createPhone({
    signedInAs = 'free@phaseleaf.test' as string | null,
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

    const backend = await createDevServer();
    const network = createNetwork(backend);
    const errorLog = createErrorLog(createMemoryStorage(), 'a test');
    const services = {
        server: { url: '', fetch: network.fetch },
        logError(error: unknown, message: string) {
            logError(error, message);
            errorLog.logError(error, message);
        },
        readErrorLog: errorLog.readErrorLog,
        tokenVault: createStandInTokenVault(createMemoryStorage()),
        push: createStandInPush(),
        billing: createStandInBilling(),
        transcriber: createStandInTranscriber(),
        widget: { refresh: jest.fn().mockResolvedValue(undefined) },
        storage: createMemoryStorage(),
        readRegion: () => ({ ...region }),
        calendar: phoneCalendar,
        notifier: createStandInNotifier(() => allowsNotifications),
        files: {
            share: jest.fn().mockResolvedValue(undefined),
            shareText: jest.fn().mockResolvedValue(undefined),
            pick: jest.fn(),
            discardShared: jest.fn().mockResolvedValue(undefined),
        },
        confirm: jest.fn().mockResolvedValue(true),
        Pager,
        Picker: TypedPicker,
    };

    if (signedInAs) await createAuth(services).signIn(await network.tokenFor(signedInAs));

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
        backend,
        network,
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
        fillStorage() {
            allowLogged(/Disk full/);
            return jest
                .spyOn(services.storage, 'setItem')
                .mockRejectedValue(new Error('Disk full'));
        },
    };
}

export async function openApp(options: Parameters<typeof createPhone>[0] & { url?: string } = {}) {
    const phone = await createPhone(options);
    await phone.launch(options.url);
    return phone;
}
