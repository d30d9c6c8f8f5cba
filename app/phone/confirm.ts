import { Alert } from 'react-native';
import type { Confirm } from '@/services/ports/controls';

export const confirm: Confirm = ({ title, message, yes, no }) =>
    new Promise((resolve) => {
        Alert.alert(
            title,
            message,
            [
                { text: no, style: 'cancel', onPress: () => resolve(false) },
                { text: yes, style: 'destructive', onPress: () => resolve(true) },
            ],
            { cancelable: true, onDismiss: () => resolve(false) },
        );
    });
