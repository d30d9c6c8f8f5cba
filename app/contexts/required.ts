import { use, type Context } from 'react';

export function useRequired<T>(context: Context<T | null>): T {
    const value = use(context);
    if (value === null) throw new Error('This component is outside the provider that it needs.');
    return value;
}
