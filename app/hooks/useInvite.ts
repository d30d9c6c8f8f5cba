import type { Friend } from '@phaseleaf/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useAccount } from '@/contexts/AccountContext';
import { isRefusal, Offline } from '@/services/api/request';
import { FRIENDS_KEY } from './useFriends';

export function useInvite() {
    const { api } = useAccount();
    const queryClient = useQueryClient();
    const {
        mutateAsync,
        variables: lastEmail,
        error: lastError,
    } = useMutation({ mutationFn: api.invite });

    /** Gives the address's row in the refreshed list. */
    async function send(email: string): Promise<Friend | undefined> {
        const isRetry = email === lastEmail && lastError instanceof Offline;
        await mutateAsync(email).catch((error) => {
            const firstTryArrived = isRetry && isRefusal(error, 'duplicate_invite');
            if (!firstTryArrived) throw error;
        });
        const friends = queryClient.getQueryData<Friend[]>(FRIENDS_KEY);
        return friends?.find((friend) => friend.email === email);
    }

    return { send, lastEmail };
}
