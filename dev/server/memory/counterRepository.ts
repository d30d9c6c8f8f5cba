import type { Counter, CounterKey } from '@phaseleaf/backend/src/entities/counter';
import type { CounterRepository } from '@phaseleaf/backend/src/repositories/repositories';
import { removeWhere, rowsWhere, updateRow, type Store } from './store';

const idOf = ({ subject, name, expiresAt }: Counter) => `${subject} ${name} ${expiresAt.getTime()}`;

const hasKey = (row: Counter, { subject, name }: CounterKey) =>
    row.subject === subject && row.name === name;

export function counterRepository({ counters }: Store): CounterRepository {
    const countOf = (counter: Counter) => counters.get(idOf(counter))?.count ?? 0;

    function add(counter: Counter, amount: number): void {
        counters.set(idOf(counter), { ...counter, count: countOf(counter) + amount });
    }

    return {
        async increment(counter, max) {
            if (countOf(counter) >= max) return false;
            add(counter, 1);
            return true;
        },

        async decrement(counter) {
            updateRow(counters, idOf(counter), { count: countOf(counter) - 1 });
        },

        async total(key, now) {
            const rows = rowsWhere(counters, (row) => hasKey(row, key) && row.expiresAt > now);
            return rows.reduce((total, { count }) => total + count, 0);
        },

        async remove(key) {
            removeWhere(counters, (row) => hasKey(row, key));
        },

        async hashAddresses(hashOf) {
            for (const row of rowsWhere(counters, ({ subject }) => subject.includes('@'))) {
                counters.delete(idOf(row));
                add({ ...row, subject: hashOf(row.subject) }, row.count);
            }
        },
    };
}
