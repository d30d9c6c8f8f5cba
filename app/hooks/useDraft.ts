import { useEffect, useState } from 'react';
import { useClock } from '@/contexts/ClockContext';
import { useDiary } from '@/contexts/DiaryContext';
import { useServices } from '@/contexts/ServicesContext';
import { hasChanges, inZone, type Draft } from '@/services/entries/draft';

/** The editor's fields, with a spare copy in storage for as long as they hold something unsaved. */
export function useDraft(initial: Draft) {
    const { zone } = useClock();
    const { drafts } = useDiary();
    const { logError } = useServices();
    const [typed, edit] = useState(initial);
    const [isClosed, setClosed] = useState(false);
    const [isCopyRefused, setCopyRefused] = useState(false);

    useEffect(() => {
        if (isClosed) return;
        const storing = hasChanges(typed) ? drafts.save(typed) : drafts.remove(typed.id);
        storing.then(
            () => setCopyRefused(false),
            (error) => {
                logError(error, 'A draft could not be stored');
                setCopyRefused(true);
            },
        );
    }, [typed, isClosed, drafts, logError]);

    /** Call it once the draft is saved or given up. */
    function dropCopy() {
        setClosed(true);
        return drafts
            .remove(typed.id)
            .catch((error) => logError(error, 'A draft could not be removed'));
    }

    return { draft: inZone(typed, zone), edit, isCopyRefused, dropCopy };
}
