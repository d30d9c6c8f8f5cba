import type { LogError } from '@/services/ports/logError';

/** Shows a developer the whole error. A release never prints one, as it may quote the user. */
export function alsoPrinting(logError: LogError): LogError {
    return (error, message) => {
        logError(error, message);
        console.error(message, error);
    };
}
