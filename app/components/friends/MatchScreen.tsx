import type { Friend, Match } from '@phaseleaf/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionTrouble, Loaded } from '@/components/feedback/ServerTrouble';
import { StackBar } from '@/components/navigation/StackBar';
import { Button, Card, Message, Meter, Screen, Text } from '@/components/ui';
import { useProfile } from '@/contexts/ProfileContext';
import { useFriends } from '@/hooks/useFriends';
import { useGoBack } from '@/hooks/useGoBack';
import { useRemoveFriend } from '@/hooks/useRemoveFriend';
import { colors, space } from '@/theme';
import { Initial } from './Initial';
import { ScoreRing } from './ScoreRing';

const PARTS = ['emotion', 'communication', 'attraction'] as const;

type Props = { id: string };

export function MatchScreen({ id }: Props) {
    const { t } = useTranslation();
    const goBack = useGoBack();
    const query = useFriends();

    return (
        <Screen header={<StackBar title={t('match.title')} />}>
            <Loaded query={query}>
                {(friends) => {
                    const friend = friends.find((other) => other.id === id);
                    return friend?.match ? (
                        <>
                            <MatchScores email={friend.email} match={friend.match} />
                            <RemoveFriend friend={friend} />
                        </>
                    ) : (
                        <Message
                            icon="users"
                            text={t('match.gone')}
                            action={{ label: t('common.close'), onPress: goBack }}
                        />
                    );
                }}
            </Loaded>
        </Screen>
    );
}

function MatchScores({ email, match }: { email: string; match: Match }) {
    const { t } = useTranslation();
    const profile = useProfile();

    return (
        <>
            <View style={styles.pair}>
                <Initial email={profile.email} />
                <View style={styles.link} />
                <Initial email={email} />
            </View>
            <Text color="muted" centered>
                {t('match.youAnd', { email })}
            </Text>
            <ScoreRing score={match.score} />
            <Card style={styles.parts}>
                {PARTS.map((part) => (
                    <View key={part}>
                        <View aria-hidden style={styles.caption}>
                            <Text>{t(`match.${part}`)}</Text>
                            <Text variant="strong" color="gold">
                                {match.subScores[part]}
                            </Text>
                        </View>
                        <Meter label={t(`match.${part}`)} value={match.subScores[part]} max={100} />
                    </View>
                ))}
            </Card>
            <Card>
                <Text variant="prose">{match.text}</Text>
            </Card>
        </>
    );
}

function RemoveFriend({ friend }: { friend: Friend }) {
    const { t } = useTranslation();
    const removing = useRemoveFriend(friend, useGoBack());

    return (
        <>
            <ActionTrouble error={removing.error} onRetry={removing.retry} />
            <Button
                variant="plain"
                color="error"
                label={t('match.remove')}
                busy={removing.busy}
                onPress={removing.ask}
            />
        </>
    );
}

const styles = StyleSheet.create({
    pair: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
    link: { width: space.xxxl, height: 1, backgroundColor: colors.goldEdge },
    parts: { gap: space.lg },
    caption: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        paddingBottom: space.sm,
    },
});
