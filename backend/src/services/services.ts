import { createAskService } from './askService';
import { createCodeService } from './codeService';
import type { Dependencies } from './dependencies';
import { createFriendService } from './friendService';
import { createInviteHistoryService } from './inviteHistoryService';
import { createInviteService } from './inviteService';
import { createMailService } from './mailService';
import { createPlanService } from './planService';
import { createProfileService } from './profileService';
import { createPushService } from './pushService';
import { createQuotaService } from './quotaService';
import { createReadingService } from './readingService';
import { createSessionService } from './sessionService';

export type Services = ReturnType<typeof createServices>;

export function createServices(dependencies: Dependencies) {
    const inviteHistory = createInviteHistoryService(dependencies);
    const mail = createMailService(dependencies);
    const plans = createPlanService(dependencies);
    const pushes = createPushService(dependencies);
    const quotas = createQuotaService(dependencies);
    const readings = createReadingService(dependencies, plans);
    const friends = createFriendService(dependencies, inviteHistory, pushes);

    return {
        asks: createAskService(dependencies, plans, quotas, readings),
        codes: createCodeService(dependencies, quotas, mail),
        friends,
        invites: createInviteService(dependencies, quotas, inviteHistory, mail, pushes),
        plans,
        profiles: createProfileService(dependencies, plans, friends),
        readings,
        sessions: createSessionService(dependencies),
        migrateCounters: quotas.migrateCounters,
        checkHealth: () => dependencies.repositories.ping(),
    };
}
