import { AccessibilityInfo } from 'react-native';
import { useOnChange } from './useOnChange';

/** Has a screen reader say `text` each time it changes. */
export function useAnnounceChange(text: string) {
    useOnChange(text, (changed) => AccessibilityInfo.announceForAccessibility(changed));
}
