import type { Friend } from '@phaseleaf/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionTrouble } from '@/components/feedback/ServerTrouble';
import { Button, Card, Icon, Text } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useServerChange } from '@/hooks/useServerChange';
import { space } from '@/theme';
import { Initial } from './Initial';

type Props = { friend: Friend };

export function FriendCard({ friend }: Props) {
    const { t } = useTranslation();
    const { api } = useAccount();
    const accepting = useServerChange(() => api.acceptFriend(friend.id));
    const removing = useServerChange(() => api.removeFriend(friend.id));

    if (friend.match) {
        return (
            <Card onPress={() => router.navigate(`/match/${friend.id}`)}>
                <FriendLine friend={friend}>
                    <Text variant="title" color="gold" aria-label={t('match.outOf', friend.match)}>
                        {friend.match.score}
                    </Text>
                    <Icon name="chevron-right" />
                </FriendLine>
            </Card>
        );
    }

    return (
        <Card>
            <FriendLine friend={friend}>
                {friend.status === 'pending' && (
                    <Button
                        variant="round"
                        icon="x"
                        label={t('friends.withdraw', friend)}
                        busy={removing.busy}
                        onPress={removing.run}
                    />
                )}
            </FriendLine>
            {friend.status === 'request' && (
                <View style={styles.answers}>
                    <Button
                        variant="soft"
                        color="gold"
                        label={t('friends.accept')}
                        busy={accepting.busy}
                        onPress={accepting.run}
                    />
                    <Button
                        variant="plain"
                        label={t('friends.decline')}
                        busy={removing.busy}
                        onPress={removing.run}
                    />
                </View>
            )}
            <ActionTrouble error={accepting.error} onRetry={accepting.run} />
            <ActionTrouble error={removing.error} onRetry={removing.run} />
        </Card>
    );
}

function FriendLine({ friend, children }: { friend: Friend; children: ReactNode }) {
    const { t } = useTranslation();

    return (
        <View style={styles.line}>
            <Initial email={friend.email} />
            <View style={styles.texts}>
                {/* The zero-width space lets a long address wrap at its @. */}
                <Text variant="strong" aria-label={friend.email}>
                    {friend.email.replace('@', '\u200B@')}
                </Text>
                <Text variant="small" color="muted">
                    {t(`friends.status.${friend.status}`)}
                </Text>
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    texts: { flex: 1, paddingLeft: space.xs },
    answers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
