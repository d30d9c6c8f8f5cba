import { createContext, useEffect, useState, type ReactNode } from 'react';
import { useRequired } from './required';

const SHOWN_FOR_MS = 10_000;

type Notice = { text: string };

const NoticeContext = createContext<{ notice: Notice | null; dismiss: () => void } | null>(null);
const ShowNoticeContext = createContext<((text: string) => void) | null>(null);

export const useNotice = () => useRequired(NoticeContext);

/** Returns a function that shows a passing message over whichever screen is open. */
export const useShowNotice = () => useRequired(ShowNoticeContext);

export function NoticeProvider({ children }: { children: ReactNode }) {
    const [notice, setNotice] = useState<Notice | null>(null);
    const [showNotice] = useState(() => (text: string) => setNotice({ text }));

    useEffect(() => {
        if (!notice) return;
        const timer = setTimeout(() => setNotice(null), SHOWN_FOR_MS);
        return () => clearTimeout(timer);
    }, [notice]);

    return (
        <ShowNoticeContext value={showNotice}>
            <NoticeContext value={{ notice, dismiss: () => setNotice(null) }}>
                {children}
            </NoticeContext>
        </ShowNoticeContext>
    );
}
