import type { Purchase } from '../entities/purchase';
import type { Repositories } from '../repositories/repositories';

export type Mail = { to: string; subject: string; text: string };

export type Mailer = { send(mail: Mail): Promise<void> };

export type PushMessage = { token: string; title: string; body: string };

export type Push = { send(message: PushMessage): Promise<void> };

export type PurchaseVerifier = {
    /** Null for a receipt that the store disowns. Rejects if the store cannot be asked. */
    verify(receipt: string): Promise<Purchase | null>;
};

export type Dependencies = {
    repositories: Repositories;
    mailer: Mailer;
    push?: Push;
    purchaseVerifier?: PurchaseVerifier;
    clock: () => Date;
    authSecret: string;
    /** Where an invited person can get the app. */
    appDownloadUrl?: string;
    logError: (error: unknown, message: string) => void;
};
