import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, ErrorText, Icon, Loading, Message } from '@/components/ui';
import { Offline, Refusal } from '@/services/api/request';
import { space } from '@/theme';

function useTroubleText() {
    const { t } = useTranslation();
    return (error: unknown) => {
        if (error instanceof Refusal) return error.message;
        return error instanceof Offline ? t('common.offline') : t('common.unexpected');
    };
}

type LoadedProps<T> = { query: UseQueryResult<T>; children: (data: T) => ReactNode };

/** The loading, offline and error states of something that comes from the server. */
export function Loaded<T>({ query, children }: LoadedProps<T>) {
    const { t } = useTranslation();
    const troubleText = useTroubleText();

    if (query.isSuccess) return children(query.data);
    if (query.isPending || query.isFetching) return <Loading label={t('common.loading')} />;
    return (
        <Message
            icon={query.error instanceof Offline ? 'wifi-off' : 'alert-circle'}
            text={troubleText(query.error)}
            action={{ label: t('common.retry'), onPress: () => query.refetch() }}
        />
    );
}

type ActionTroubleProps = { error: unknown; onRetry: () => void };

/** Why a button's request failed. It shows nothing while `error` is null. */
export function ActionTrouble({ error, onRetry }: ActionTroubleProps) {
    const troubleText = useTroubleText();

    if (error === null) return null;
    return (
        <Trouble
            text={troubleText(error)}
            onRetry={error instanceof Offline ? onRetry : undefined}
        />
    );
}

type TroubleProps = { text: string; onRetry?: () => void };

export function Trouble({ text, onRetry }: TroubleProps) {
    const { t } = useTranslation();

    return (
        <View style={styles.trouble}>
            <Icon name="alert-circle" color="error" size={16} />
            <View style={styles.text}>
                <ErrorText>{text}</ErrorText>
            </View>
            {onRetry && <Button variant="soft" label={t('common.retry')} onPress={onRetry} />}
        </View>
    );
}

const styles = StyleSheet.create({
    trouble: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    text: { flex: 1 },
});
