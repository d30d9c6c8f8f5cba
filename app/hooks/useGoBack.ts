import { router, useNavigation } from 'expo-router';

/** Returns a function that closes this screen, unless the user has already left it. */
export function useGoBack() {
    const navigation = useNavigation();

    return () => {
        if (!navigation.isFocused()) return;
        // A screen opened by a link may have nothing behind it.
        if (navigation.canGoBack()) navigation.goBack();
        else router.replace('/');
    };
}
