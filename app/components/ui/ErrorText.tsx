import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text } from './Text';

type Props = { children: string | undefined };

/** Shows nothing without a message. A screen reader hears a message as it appears. */
export function ErrorText({ children: message }: Props) {
    useEffect(() => {
        if (message) AccessibilityInfo.announceForAccessibility(message);
    }, [message]);

    if (!message) return null;
    return (
        <Text role="alert" variant="small" color="error">
            {message}
        </Text>
    );
}
