import type { ErrorCode } from '@phaseleaf/contract';

/** A request that the rules do not allow. The app shows the message as it is. */
export class Refusal extends Error {
    readonly code: ErrorCode;

    constructor(code: ErrorCode, message: string) {
        super(message);
        this.code = code;
    }
}
