import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useEffect, useState, type ReactNode } from 'react';
import type { Account } from '@/services/account/account';
import { createQueryClient } from '@/services/api/queryClient';
import { onForeground } from './appState';
import { useAuthStore } from './AuthContext';
import { useRequired } from './required';
import { ServicesContext, useServices } from './ServicesContext';

const AccountContext = createContext<Account | null>(null);

export const useAccount = () => useRequired(AccountContext);

type Props = { account: Account; children: ReactNode };

/** For another account it must be mounted anew, so that nothing of the last one outlives it. */
export function AccountProvider({ account, children }: Props) {
    const phoneServices = useServices();
    const { storage } = useAuthStore();
    const [services] = useState(() => ({ ...phoneServices, storage }));
    const [queryClient] = useState(() => createQueryClient(services.logError));

    useEffect(() => onForeground(() => queryClient.invalidateQueries()), [queryClient]);

    return (
        <ServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
                <AccountContext value={account}>{children}</AccountContext>
            </QueryClientProvider>
        </ServicesContext>
    );
}
