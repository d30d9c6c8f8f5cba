import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { usePad, useShowDay, useShownDate } from '@/contexts/PadContext';
import { TITLE_LIMIT } from '@/services/entries/checkDraft';
import { titleLength } from '@/services/pad/todoLine';
import { useObservable } from './useObservable';

/** Its actions read the store, since the last letters and Return can come before one render. */
export function useTodoLine() {
    const { t } = useTranslation();
    const { todoLine, rowToShow } = usePad();
    const shownDate = useShownDate();
    const showDay = useShowDay();
    const { text, date } = useObservable(todoLine);
    const refused = useObservable(todoLine.refused);

    function errorMessage() {
        const used = titleLength(text);
        if (used > TITLE_LIMIT) return t('editor.problem.tooLong', { limit: TITLE_LIMIT, used });
        if (refused) return t(refused === 'todo' ? 'editor.saveFailed' : 'pad.line.copyRefused');
    }

    async function submit() {
        const filedOn = todoLine.get().date;
        if (!filedOn) return Keyboard.dismiss();
        showDay(filedOn);
        const id = randomUUID();
        if (!(await todoLine.add(id))) return;
        rowToShow.set(id);
        AccessibilityInfo.announceForAccessibility(t('pad.line.added'));
    }

    function openEditor() {
        const typed = todoLine.get();
        const params = typed.date ? { date: typed.date, title: typed.text } : { date: shownDate };
        Keyboard.dismiss();
        router.navigate({ pathname: '/entry', params });
        todoLine.clear();
    }

    return {
        text,
        /** The day that the text is for, when that is not the day in view. */
        otherDate: date === shownDate ? null : date,
        error: errorMessage(),
        type: (typed: string) => todoLine.type(typed, shownDate),
        moveHere: () => todoLine.moveTo(shownDate),
        submit,
        openEditor,
    };
}
