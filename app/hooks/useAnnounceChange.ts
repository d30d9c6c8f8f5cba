import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say `text` each time it changes. */
export function useAnnounceChange(text: string) {
    const lastText = useRef(text);

    useEffect(() => {
        if (text !== lastText.current) AccessibilityInfo.announceForAccessibility(text);
        lastText.current = text;
    }, [text]);
}
