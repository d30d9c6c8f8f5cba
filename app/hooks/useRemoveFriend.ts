import { DECLINE_DAYS, type Friend } from '@phaseleaf/contract';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/contexts/AccountContext';
import { useServices } from '@/contexts/ServicesContext';
import { useServerChange } from './useServerChange';
import { useTask } from './useTask';

/**
 * Withdraws an invite, declines a request or ends a friendship. Each asks first, so that the second
 * tap of a double tap cannot remove the row that moves up into the first one's place.
 */
export function useRemoveFriend(friend: Friend, onRemoved?: () => void) {
    const { t } = useTranslation();
    const { confirm } = useServices();
    const { api } = useAccount();
    const removing = useServerChange(() => api.removeFriend(friend).then(onRemoved));

    const asking = useTask(async () => {
        const question = t(`friends.confirmRemove.${friend.status}`, {
            email: friend.email,
            days: DECLINE_DAYS,
            returnObjects: true,
        });
        if (await confirm(question)) await removing.run();
    });

    return { ask: asking.run, retry: removing.run, busy: removing.busy, error: removing.error };
}
