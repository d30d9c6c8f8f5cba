import type { Counter } from '@phaseleaf/backend/src/entities/counter';
import type { CounterRepository } from '@phaseleaf/backend/src/repositories/repositories';
import { updateRow, type Store } from './store';

const keyOf = ({ subject, name, expiresAt }: Counter) =>
    `${subject} ${name} ${expiresAt.getTime()}`;

export function counterRepository({ counters }: Store): CounterRepository {
    const countOf = (counter: Counter) => counters.get(keyOf(counter))?.count ?? 0;

    return {
        async increment(counter, max) {
            if (countOf(counter) >= max) return false;
            counters.set(keyOf(counter), { ...counter, count: countOf(counter) + 1 });
            return true;
        },

        async decrement(counter) {
            updateRow(counters, keyOf(counter), { count: countOf(counter) - 1 });
        },
    };
}
