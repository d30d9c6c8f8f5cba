import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Loaded } from '@/components/feedback/ServerTrouble';
import { EmailForm } from '@/components/forms/EmailForm';
import { Masthead } from '@/components/navigation/Masthead';
import { Intro, Message, Screen, Section } from '@/components/ui';
import { useShowNotice } from '@/contexts/NoticeContext';
import { useServices } from '@/contexts/ServicesContext';
import { useFriends } from '@/hooks/useFriends';
import { useInvite } from '@/hooks/useInvite';
import { FriendCard } from './FriendCard';

export function FriendsScreen() {
    const { t } = useTranslation();
    const { push } = useServices();
    const showNotice = useShowNotice();
    const query = useFriends();
    const { refetch } = query;
    const inviting = useInvite();
    const lastInvited = query.data?.find(({ email }) => email === inviting.lastEmail);

    useEffect(() => push.onReceive(() => refetch()), [push, refetch]);

    async function invite(email: string) {
        const friend = await inviting.send(email);
        Keyboard.dismiss();
        // Its row says so too, but can be far down the list.
        if (friend?.inviteMail && friend.inviteMail !== 'sent') {
            showNotice(t(`friends.notMailed.${friend.inviteMail}`));
        }
    }

    return (
        <Screen header={<Masthead />}>
            <Intro title={t('friends.title')} text={t('friends.text')} />
            <EmailForm
                label={t('friends.email')}
                buttonLabel={t('friends.invite')}
                errorResetKey={lastInvited?.status}
                send={invite}
            />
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
