import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Loaded } from '@/components/feedback/ServerTrouble';
import { EmailForm } from '@/components/forms/EmailForm';
import { Masthead } from '@/components/navigation/Masthead';
import { Intro, Message, Screen, Section } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useServices } from '@/contexts/ServicesContext';
import { useFriends } from '@/hooks/useFriends';
import { FriendCard } from './FriendCard';

export function FriendsScreen() {
    const { t } = useTranslation();
    const { push } = useServices();
    const { api } = useAccount();
    const query = useFriends();
    const { refetch } = query;
    const inviting = useMutation({ mutationFn: api.invite });

    useEffect(() => push.onReceive(() => refetch()), [push, refetch]);

    async function invite(email: string) {
        await inviting.mutateAsync(email);
        Keyboard.dismiss();
    }

    return (
        <Screen header={<Masthead />}>
            <Intro title={t('friends.title')} text={t('friends.text')} />
            <EmailForm label={t('friends.email')} buttonLabel={t('friends.invite')} send={invite} />
            <Loaded query={query}>
                {(friends) =>
                    friends.length === 0 ? (
                        <Message icon="users" text={t('friends.empty')} />
                    ) : (
                        <Section title={t('friends.yours')}>
                            {friends.map((friend) => (
                                <FriendCard key={friend.id} friend={friend} />
                            ))}
                        </Section>
                    )
                }
            </Loaded>
        </Screen>
    );
}
