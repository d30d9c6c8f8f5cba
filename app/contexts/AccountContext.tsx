import { createContext, useEffect, useState, type ReactNode } from 'react';
import { createAccount, type Account } from '@/services/account/account';
import { useRequired } from './required';
import { useServices } from './ServicesContext';

const AccountContext = createContext<Account | null>(null);

export const useAccount = () => useRequired(AccountContext);

export function AccountProvider({ children }: { children: ReactNode }) {
    const services = useServices();
    const [account] = useState(() => createAccount(services));
    const [isRestored, setRestored] = useState(false);

    useEffect(() => {
        account.restore().then(() => setRestored(true));
    }, [account]);

    return isRestored && <AccountContext value={account}>{children}</AccountContext>;
}
