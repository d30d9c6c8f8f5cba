import { useAccount } from '@/contexts/AccountContext';
import { useServerQuery } from './useServerQuery';

export function useFriends() {
    return useServerQuery(['friends'], useAccount().api.friends);
}
