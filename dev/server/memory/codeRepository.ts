import type { CodeRepository } from '@phaseleaf/backend/src/repositories/repositories';
import type { Store } from './store';

export function codeRepository({ codes }: Store): CodeRepository {
    return {
        async save(code) {
            codes.set(code.email, code);
        },

        async countAttempt(email) {
            const code = codes.get(email);
            if (!code) return null;
            const counted = { ...code, attempts: code.attempts + 1 };
            codes.set(email, counted);
            return counted;
        },

        async use({ email, codeHash }) {
            return codes.get(email)?.codeHash === codeHash && codes.delete(email);
        },
    };
}
