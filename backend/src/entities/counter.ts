/** What is counted, and for whom. */
export type CounterKey = {
    name: string;
    /** A keyed hash, so that a count can outlive an account without naming anyone. */
    subject: string;
};

export type Counter = CounterKey & { expiresAt: Date };
