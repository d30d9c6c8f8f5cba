/**
 * Records a failure that the app carries on after. `message` is a fixed sentence that says what was
 * being done, and never holds anything that the user wrote.
 */
export type LogError = (error: unknown, message: string) => void;
