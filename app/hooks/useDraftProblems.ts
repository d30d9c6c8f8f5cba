import { useRef, useState } from 'react';
import { Keyboard, type LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { checkDraft, type DraftProblems } from '@/services/entries/checkDraft';
import type { Draft } from '@/services/entries/draft';

type Part = keyof DraftProblems;

const PARTS_FROM_THE_TOP: Part[] = ['title', 'timing', 'body'];

/** A message stands at the foot of its part of the form, of which this much is brought into view. */
const HEIGHT_SHOWN = 240;

/** What is wrong with the draft, and a check for Save that scrolls to the first message. */
export function useDraftProblems(draft: Draft) {
    const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
    const feet = useRef({ title: 0, timing: 0, body: 0 });
    const [wasChecked, setChecked] = useState(false);
    const found = checkDraft(draft);

    function measure(part: Part, { nativeEvent: { layout } }: LayoutChangeEvent) {
        feet.current[part] = layout.y + layout.height;
    }

    function passesCheck(): boolean {
        setChecked(true);
        const faulty = PARTS_FROM_THE_TOP.find((part) => found[part]);
        if (!faulty) return true;
        Keyboard.dismiss();
        scrollRef.current?.scrollTo({ y: Math.max(0, feet.current[faulty] - HEIGHT_SHOWN) });
        return false;
    }

    // An empty form is no mistake until the user tries to save it.
    const isJustEmpty = found.title === 'missing' && !wasChecked;
    const problems = isJustEmpty ? { ...found, title: undefined } : found;

    return { problems, passesCheck, scrollRef, measure };
}
