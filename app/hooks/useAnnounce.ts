import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say `text` as it appears. */
export function useAnnounce(text: string) {
    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(text);
    }, [text]);
}
