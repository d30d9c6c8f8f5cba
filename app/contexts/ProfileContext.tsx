import type { FullProfile, Profile } from '@phaseleaf/contract';
import { createContext, useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { createOutbox, type Outbox } from '@/services/account/outbox';
import { useAccount } from './AccountContext';
import { onForeground } from './appState';
import { useAuthStore } from './AuthContext';
import { useRequired } from './required';
import { useServices } from './ServicesContext';

const ProfileContext = createContext<Profile | null>(null);
const OutboxContext = createContext<Outbox | null>(null);

export const useProfile = () => useRequired(ProfileContext);

export const useOutbox = () => useRequired(OutboxContext);

/** For the screens that open only once birth data has been saved. */
export function useFullProfile(): FullProfile {
    const profile = useProfile();
    if (profile.birthDate === null) throw new Error('This screen needs birth data.');
    return profile;
}

export function ProfileProvider({ children }: { children: ReactNode }) {
    const services = useServices();
    const { unsentReceipts } = useAuthStore();
    const account = useAccount();
    const profile = useSyncExternalStore(account.profile.subscribe, account.profile.get);
    const [outbox] = useState(() => createOutbox(services, account, unsentReceipts));

    useEffect(() => {
        outbox.catchUp();
        return onForeground(outbox.catchUp);
    }, [outbox]);

    return (
        <OutboxContext value={outbox}>
            <ProfileContext value={profile}>{children}</ProfileContext>
        </OutboxContext>
    );
}
