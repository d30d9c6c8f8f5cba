import { useEffect, useEffectEvent, useState } from 'react';
import { useClock } from '@/contexts/ClockContext';
import { useDiary } from '@/contexts/DiaryContext';
import { useShowDay, useShownDate } from '@/contexts/ShownDayContext';
import { checkDraft } from '@/services/entries/checkDraft';
import { hasChanges, type Draft } from '@/services/entries/draft';
import { entriesOn } from '@/services/entries/entryStore';
import { useDiscardGuard } from './useDiscardGuard';
import { useEntryActions } from './useEntryActions';
import { useGoBack } from './useGoBack';
import { useTask } from './useTask';

/** The stored draft is only a spare copy. If storage fails, Save is what reports it. */
const ignoreFailure = () => {};

export function useEntryForm(initial: Draft) {
    const { zone } = useClock();
    const { entries, drafts } = useDiary();
    const shownDate = useShownDate();
    const show = useShowDay();
    const actions = useEntryActions();
    const goBack = useEffectEvent(useGoBack());

    const [draft, setDraft] = useState(initial);
    const [wasSubmitted, setSubmitted] = useState(false);
    const [isFinished, setFinished] = useState(false);
    const problems = checkDraft(draft);

    const dropDraft = () => drafts.remove(draft.id).catch(ignoreFailure);

    function edit(next: Draft) {
        setDraft(next);
        if (hasChanges(next) && !isFinished) drafts.save(next).catch(ignoreFailure);
        else dropDraft();
    }

    async function finish() {
        await dropDraft();
        setFinished(true);
    }

    const saving = useTask(async () => {
        setSubmitted(true);
        if (isFinished || Object.values(problems).some(Boolean)) return;
        await actions.save(draft);
        const isListed = entriesOn(entries.get(), shownDate, zone).some(
            ({ id }) => id === draft.id,
        );
        if (!isListed) show(draft.startDate);
        await finish();
    });

    const deleting = useTask(async () => {
        if (!(await actions.confirmDelete())) return;
        await actions.remove(draft.id);
        await finish();
    });

    useDiscardGuard(hasChanges(draft) && !isFinished, { onDiscard: dropDraft });

    // Leaves only after a render has lifted the guard above.
    useEffect(() => {
        if (isFinished) goBack();
    }, [isFinished]);

    return { draft, edit, problems: wasSubmitted ? problems : {}, saving, deleting };
}
