import { AppState } from 'react-native';

/** Each returns a function that stops listening. */
export function onForeground(listener: () => void): () => void {
    const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener();
    });
    return () => subscription.remove();
}

export function onBackground(listener: () => void): () => void {
    const subscription = AppState.addEventListener('change', (state) => {
        if (state !== 'active') listener();
    });
    return () => subscription.remove();
}
