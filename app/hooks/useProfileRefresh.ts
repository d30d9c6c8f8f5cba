import { useAccount } from '@/contexts/AccountContext';
import { useServerQuery } from './useServerQuery';

/** For a screen that shows the profile. The stored one stays on show meanwhile, and offline. */
export function useProfileRefresh() {
    useServerQuery(['profile'], useAccount().refresh);
}
