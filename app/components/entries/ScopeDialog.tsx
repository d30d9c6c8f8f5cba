import { useTranslation } from 'react-i18next';
import { Button, Dialog, Text } from '@/components/ui';
import type { ScopeQuestion } from '@/hooks/useScopeQuestion';

export function ScopeDialog({ action, scopes, laterWithOwnWords, answer }: ScopeQuestion) {
    const { t } = useTranslation();

    return (
        <Dialog
            title={t(`repeat.scope.${action}.title`)}
            dismissLabel={t('common.cancel')}
            onDismiss={() => answer(undefined)}
        >
            {laterWithOwnWords > 0 && (
                <Text color="muted" centered>
                    {t(`repeat.scope.${action}.ownWords`, { count: laterWithOwnWords })}
                </Text>
            )}
            {scopes.map((scope) => (
                <Button
                    key={scope}
                    variant="soft"
                    color={action === 'delete' ? 'error' : 'text'}
                    label={t(`repeat.scope.${scope}`)}
                    onPress={() => answer(scope)}
                />
            ))}
        </Dialog>
    );
}
