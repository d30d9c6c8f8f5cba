import { useRouter } from 'expo-router';

/** A screen opened by a link may have nothing behind it. */
export function useGoBack() {
    const router = useRouter();
    return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
