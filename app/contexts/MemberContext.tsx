import type { FullProfile, Profile } from '@phaseleaf/contract';
import { createContext, useEffect, useState, type ReactNode } from 'react';
import { createMembership, type Membership } from '@/services/account/membership';
import { useAccount } from './AccountContext';
import { onForeground } from './appState';
import { useRequired } from './required';
import { useServices } from './ServicesContext';

const ProfileContext = createContext<Profile | null>(null);
const MembershipContext = createContext<Membership | null>(null);

export const useProfile = () => useRequired(ProfileContext);

export const useMembership = () => useRequired(MembershipContext);

/** For the screens that open only once birth data has been saved. */
export function useFullProfile(): FullProfile {
    const profile = useProfile();
    if (profile.birthDate === null) throw new Error('This screen needs birth data.');
    return profile;
}

type Props = { profile: Profile; children: ReactNode };

/** Give it the user's id as its key, so that nothing of one account outlives it. */
export function MemberProvider({ profile, children }: Props) {
    const services = useServices();
    const account = useAccount();
    const [membership] = useState(() => createMembership(services, account, profile.userId));

    useEffect(() => {
        membership.catchUp();
        return onForeground(membership.catchUp);
    }, [membership]);

    return (
        <MembershipContext value={membership}>
            <ProfileContext value={profile}>{children}</ProfileContext>
        </MembershipContext>
    );
}
