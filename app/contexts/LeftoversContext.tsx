import { createContext, useState, type ReactNode } from 'react';
import type { Todo } from '@/services/entries/entry';
import { useClock } from './ClockContext';
import { useRequired } from './required';

type LeftoversList = {
    /** The to-dos that were left when the list was opened. Undefined while it is closed. */
    openedWith: Todo[] | undefined;
    open: (todos: Todo[]) => void;
    close: () => void;
};

const LeftoversContext = createContext<LeftoversList | null>(null);

export const useLeftoversList = () => useRequired(LeftoversContext);

/** The pad draws a sheet twice, to lie and to tear, and both have to show the list open or closed. */
export function LeftoversProvider({ children }: { children: ReactNode }) {
    const { today } = useClock();
    const [opened, setOpened] = useState<{ on: string; todos: Todo[] }>();

    const list: LeftoversList = {
        openedWith: opened?.on === today ? opened.todos : undefined,
        open: (todos) => setOpened({ on: today, todos }),
        close: () => setOpened(undefined),
    };

    return <LeftoversContext value={list}>{children}</LeftoversContext>;
}
