import type { FullProfile, Profile } from '@phaseleaf/contract';
import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useEffect, useState, type ReactNode } from 'react';
import { createOutbox, type Outbox } from '@/services/account/outbox';
import { createQueryClient } from '@/services/api/queryClient';
import { useAccount } from './AccountContext';
import { onForeground } from './appState';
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

type Props = { profile: Profile; children: ReactNode };

/** Give it the user's id as its key, so that nothing of one account outlives it. */
export function ProfileProvider({ profile, children }: Props) {
    const services = useServices();
    const account = useAccount();
    const [outbox] = useState(() => createOutbox(services, account, profile.userId));
    const [queryClient] = useState(() => createQueryClient(services.logError));

    useEffect(() => onForeground(() => queryClient.invalidateQueries()), [queryClient]);

    useEffect(() => {
        outbox.catchUp();
        return onForeground(outbox.catchUp);
    }, [outbox]);

    return (
        <QueryClientProvider client={queryClient}>
            <OutboxContext value={outbox}>
                <ProfileContext value={profile}>{children}</ProfileContext>
            </OutboxContext>
        </QueryClientProvider>
    );
}
