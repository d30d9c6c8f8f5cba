export type SignInCode = {
    email: string;
    /** The keyed hash of the network address that asked for it. */
    clientHash: string;
    codeHash: string;
    expiresAt: Date;
};

export type StoredSession = { tokenHash: string; accountId: string; expiresAt: Date };
