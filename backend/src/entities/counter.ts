/** Names one count: of what, for whom, and in the period that ends when. */
export type Counter = {
    name: string;
    /** An e-mail address, or the keyed hash of a client's network address. */
    subject: string;
    expiresAt: Date;
};
