import { accountController } from './accountController';
import { askController } from './askController';
import type { Controller } from './controller';
import { friendController } from './friendController';
import { requireSession } from './guards';
import { readingController } from './readingController';
import { sessionController } from './sessionController';
import { signInController } from './signInController';

export const routes: Controller = async (server, services) => {
    server.get('/health', async () => {
        await services.checkHealth();
        return { status: 'ok' };
    });
    server.register(signInController, services);

    server.register(async (signedIn) => {
        requireSession(signedIn, services.sessions);
        signedIn.register(accountController, services);
        signedIn.register(askController, services);
        signedIn.register(friendController, services);
        signedIn.register(readingController, services);
        signedIn.register(sessionController, services);
    });
};
