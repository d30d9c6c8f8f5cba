/** Speech to text. */
export type Transcriber = {
    /** False if the phone has no recognizer, or the user has refused it. */
    isAvailable(): Promise<boolean>;
    /** Asks for permission the first time. False if it is refused. */
    start(): Promise<boolean>;
    stop(): void;
    /**
     * Fires once when listening ends, with all that was heard, which may be nothing.
     * Returns a function that stops listening for it.
     */
    onTranscript(handler: (text: string) => void): () => void;
};
