import { useMutation } from '@tanstack/react-query';
import { useTask } from './useTask';

/** A mutation that a double tap sends once. It stays busy until the screen's queries are fresh. */
export function useServerChange<Args extends unknown[]>(
    change: (...args: Args) => Promise<unknown>,
) {
    const { mutateAsync } = useMutation({ mutationFn: (args: Args) => change(...args) });
    return useTask((...args: Args) => mutateAsync(args));
}
