export type SignInCode = { email: string; codeHash: string; attempts: number; expiresAt: Date };

export type StoredSession = { tokenHash: string; accountId: string; expiresAt: Date };
