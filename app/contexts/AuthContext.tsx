import { createContext, useEffect, useState, type ReactNode } from 'react';
import { createAuth, type Auth } from '@/services/account/auth';
import { onForeground } from './appState';
import { useRequired } from './required';
import { useServices } from './ServicesContext';

const AuthContext = createContext<Auth | null>(null);

export const useAuthStore = () => useRequired(AuthContext);

export function AuthProvider({ children }: { children: ReactNode }) {
    const services = useServices();
    const [auth] = useState(() => createAuth(services));

    useEffect(() => {
        auth.catchUp();
        return onForeground(auth.catchUp);
    }, [auth]);

    return <AuthContext value={auth}>{children}</AuthContext>;
}
