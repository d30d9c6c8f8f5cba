import type { SignInCode } from '@phaseleaf/backend/src/entities/signIn';
import type { CodeRepository } from '@phaseleaf/backend/src/repositories/repositories';
import { rowsWhere, type Store } from './store';

const idOf = ({ email, clientHash }: SignInCode) => `${email} ${clientHash}`;

export function codeRepository({ codes }: Store): CodeRepository {
    return {
        async save(code) {
            codes.set(idOf(code), code);
        },

        async listLive(email, now) {
            const live = rowsWhere(codes, (code) => code.email === email && code.expiresAt > now);
            return live.sort((a, b) => b.expiresAt.getTime() - a.expiresAt.getTime());
        },

        async use(code) {
            return codes.get(idOf(code))?.codeHash === code.codeHash && codes.delete(idOf(code));
        },
    };
}
