export type PickedFile = { size: number; bytes: () => Promise<Uint8Array> };

/** The phone's share sheet and file picker. */
export type Files = {
    share(name: string, json: string): Promise<void>;
    /** Also resolves when the user closes the share sheet without sharing. */
    shareText(text: string): Promise<void>;
    /** Removes the copies that sharing left on the phone. */
    discardShared(): Promise<void>;
    /** Null if the user picks nothing. */
    pick(): Promise<PickedFile | null>;
};
