import { router } from 'expo-router';

export function openEntry(id: string) {
    router.navigate({ pathname: '/entry', params: { id } });
}
