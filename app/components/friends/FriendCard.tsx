import type { Friend } from '@phaseleaf/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionTrouble } from '@/components/feedback/ServerTrouble';
import { Button, Card, Icon, Text } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useRemoveFriend } from '@/hooks/useRemoveFriend';
import { useServerChange } from '@/hooks/useServerChange';
import { space } from '@/theme';
import { Initial } from './Initial';

type Props = { friend: Friend };

/** Each status has a component of its own, so a message goes with the status that it was about. */
export function FriendCard({ friend }: Props) {
    switch (friend.status) {
        case 'joined':
            return <JoinedCard friend={friend} />;
        case 'pending':
            return <PendingCard friend={friend} />;
        case 'request':
            return <RequestCard friend={friend} />;
    }
}

function JoinedCard({ friend }: Props) {
    const { t } = useTranslation();

    return (
        <Card onPress={() => router.navigate(`/match/${friend.id}`)}>
            <FriendLine friend={friend}>
                {friend.match && (
                    <Text variant="title" color="gold" aria-label={t('match.outOf', friend.match)}>
                        {friend.match.score}
                    </Text>
                )}
                <Icon name="chevron-right" />
            </FriendLine>
        </Card>
    );
}

function PendingCard({ friend }: Props) {
    const { t } = useTranslation();
    const withdrawing = useRemoveFriend(friend);

    return (
        <Card>
            <FriendLine friend={friend}>
                <Button
                    variant="round"
                    icon="x"
                    label={t('friends.withdraw', { email: friend.email })}
                    busy={withdrawing.busy}
                    onPress={withdrawing.ask}
                />
            </FriendLine>
            {friend.inviteMail && friend.inviteMail !== 'sent' && (
                <Text variant="small" color="muted">
                    {t(`friends.notMailed.${friend.inviteMail}`)}
                </Text>
            )}
            <ActionTrouble error={withdrawing.error} onRetry={withdrawing.retry} />
        </Card>
    );
}

function RequestCard({ friend }: Props) {
    const { t } = useTranslation();
    const { api } = useAccount();
    const accepting = useServerChange(() => api.acceptFriend(friend.id));
    const declining = useRemoveFriend(friend);

    return (
        <Card>
            <FriendLine friend={friend} />
            <View style={styles.answers}>
                <Button
                    variant="soft"
                    color="gold"
                    label={t('friends.accept')}
                    busy={accepting.busy}
                    disabled={declining.busy}
                    onPress={accepting.run}
                />
                <Button
                    variant="plain"
                    label={t('friends.decline')}
                    busy={declining.busy}
                    disabled={accepting.busy}
                    onPress={declining.ask}
                />
            </View>
            <ActionTrouble error={accepting.error} onRetry={accepting.run} />
            <ActionTrouble error={declining.error} onRetry={declining.retry} />
        </Card>
    );
}

function FriendLine({ friend, children }: Props & { children?: ReactNode }) {
    const { t } = useTranslation();

    return (
        <View style={styles.line}>
            <Initial email={friend.email} />
            <View style={styles.texts}>
                {/* Zero-width spaces let a long address wrap at its @ and its dots. */}
                <Text variant="strong" aria-label={friend.email}>
                    {friend.email.replace(/[@.]/g, '\u200B$&')}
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
