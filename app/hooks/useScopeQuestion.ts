import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useDiary } from '@/contexts/DiaryContext';
import { countLaterWithOwnWords, type Scope } from '@/services/series/scope';

export type ScopeQuestion = {
    action: 'save' | 'delete';
    scopes: Scope[];
    laterWithOwnWords: number;
    /** Undefined cancels. */
    answer: (scope: Scope | undefined) => void;
};

/** Asks "This one" or "This and later". The screen shows `question` for as long as there is one. */
export function useScopeQuestion(entryId: string) {
    const diary = useDiary();
    const [question, setQuestion] = useState<ScopeQuestion>();

    async function ask(action: ScopeQuestion['action'], scopes: Scope[]) {
        Keyboard.dismiss();
        const laterWithOwnWords = countLaterWithOwnWords(diary, entryId);
        const scope = await new Promise<Scope | undefined>((answer) =>
            setQuestion({ action, scopes, laterWithOwnWords, answer }),
        );
        setQuestion(undefined);
        return scope;
    }

    return { question, ask };
}
