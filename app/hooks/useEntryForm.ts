import { useEffect, useEffectEvent, useState } from 'react';
import { useClock } from '@/contexts/ClockContext';
import { useDiary } from '@/contexts/DiaryContext';
import { usePad, useShowDay, useShownDate } from '@/contexts/PadContext';
import { hasChanges, type Draft } from '@/services/entries/draft';
import { spanOf } from '@/services/entries/entry';
import { datesOf } from '@/services/entries/span';
import { BOTH_SCOPES, scopesFor, type Scope } from '@/services/series/scope';
import { useDiscardGuard } from './useDiscardGuard';
import { useDraft } from './useDraft';
import { useEntryActions } from './useEntryActions';
import { useGoBack } from './useGoBack';
import { useScopeQuestion } from './useScopeQuestion';
import { useTask } from './useTask';

export function useEntryForm(initial: Draft) {
    const { zone } = useClock();
    const { entries } = useDiary();
    const shownDate = useShownDate();
    const show = useShowDay();
    const { rowToShow } = usePad();
    const actions = useEntryActions();
    const goBack = useEffectEvent(useGoBack());
    const { draft, edit, isCopyRefused, dropCopy } = useDraft(initial);
    const { question, ask } = useScopeQuestion(draft.id);
    const [isFinished, setFinished] = useState(false);

    async function scopeOfSave(): Promise<Scope | undefined> {
        if (!draft.originalRepeat) return draft.repeat ? 'thisAndLater' : 'thisOne';
        return hasChanges(draft) ? ask('save', scopesFor(draft)) : 'thisOne';
    }

    async function scopeOfDeletion(): Promise<Scope | undefined> {
        if (draft.originalRepeat) return ask('delete', BOTH_SCOPES);
        return (await actions.confirmDelete()) ? 'thisOne' : undefined;
    }

    /** Asks the store, since the phone's calendar may have moved the entry from the draft's date. */
    function showSavedEntry() {
        const saved = entries.get().byId(draft.id);
        if (!saved) return;
        const { first, last } = datesOf(spanOf(saved), zone);
        if (shownDate < first || shownDate > last) show(first);
        rowToShow.set(saved.id);
    }

    async function finish() {
        await dropCopy();
        setFinished(true);
    }

    const saving = useTask(async () => {
        const scope = !isFinished && (await scopeOfSave());
        if (!scope) return;
        await actions.save(draft, scope);
        showSavedEntry();
        await finish();
    });

    const deleting = useTask(async () => {
        const scope = !isFinished && (await scopeOfDeletion());
        if (!scope) return;
        await actions.remove(draft.id, scope);
        await finish();
    });

    useDiscardGuard(hasChanges(draft) && !isFinished, { onDiscard: dropCopy });

    // Leaves only after a render has lifted the guard above.
    useEffect(() => {
        if (isFinished) goBack();
    }, [isFinished]);

    return { draft, edit, isCopyRefused, question, saving, deleting };
}
