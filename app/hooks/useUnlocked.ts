import { unlocks, type PaidFeature } from '@phaseleaf/contract';
import { useNow } from '@/contexts/ClockContext';
import { useProfile } from '@/contexts/ProfileContext';

export function useUnlocked(feature: PaidFeature): boolean {
    return unlocks(useProfile().entitlement, feature, useNow());
}
