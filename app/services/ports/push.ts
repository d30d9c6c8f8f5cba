/** Messages from our server. */
export type Push = {
    /** The device's push token, or null while the phone has none to give. It never prompts. */
    register(): Promise<string | null>;
    /** Returns a function that stops listening. */
    onReceive(handler: () => void): () => void;
};
