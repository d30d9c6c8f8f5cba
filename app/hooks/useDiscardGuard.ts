import { useNavigation } from 'expo-router';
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

    usePreventRemove(isUnsaved, async ({ data }) => {
        if (!(await save?.())) {
            if (!(await confirm(t('common.discard', { returnObjects: true })))) return;
            await onDiscard?.();
        }
        navigation.dispatch(data.action);
    });
}
