import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/ServicesContext';

type Options = {
    /** Tried first. If it succeeds there is nothing to ask. */
    save?: () => Promise<boolean>;
    onDiscard?: () => Promise<void>;
};

/** Asks before any way of leaving the screen while something is unsaved. */
export function useDiscardGuard(isUnsaved: boolean, { save, onDiscard }: Options = {}) {
    const { t } = useTranslation();
    const { confirm } = useServices();
    const navigation = useNavigation();

    async function mayLeave() {
        if (await save?.()) return true;
        const discards = await confirm(t('common.discard', { returnObjects: true }));
        if (discards) await onDiscard?.();
        return discards;
    }

    usePreventRemove(isUnsaved, async ({ data }) => {
        if (await mayLeave()) navigation.dispatch(data.action);
        // Whatever tried to close this screen from above, such as the widget's link, gives way.
        else if (!navigation.isFocused()) router.back();
    });
}
