import { useAccount } from '@/contexts/AccountContext';
import { useServerQuery } from './useServerQuery';

export const FRIENDS_KEY = ['friends'];

export function useFriends() {
    return useServerQuery(FRIENDS_KEY, useAccount().api.friends);
}
