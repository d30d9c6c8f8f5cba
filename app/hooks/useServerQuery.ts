import { useQuery, type QueryKey } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

/** A query that is fetched again each time its screen comes into view, and rests while it is not. */
export function useServerQuery<T>(queryKey: QueryKey, queryFn: () => Promise<T>) {
    return useQuery({ queryKey, queryFn, subscribed: useIsFocused() });
}
