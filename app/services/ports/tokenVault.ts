/** Keeps the session token in the phone's secure storage. */
export type TokenVault = {
    read(): Promise<string | null>;
    write(token: string): Promise<void>;
    clear(): Promise<void>;
};
