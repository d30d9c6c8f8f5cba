import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BirthForm } from '@/components/birth/BirthForm';
import { StepHead } from '@/components/forms/StepHead';
import { Card, Screen, Section, SwitchRow, Text } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useBirthForm } from '@/hooks/useBirthForm';
import { useFriends } from '@/hooks/useFriends';
import { AccountOptions } from './AccountOptions';
import { STEPS } from './steps';

export function BirthStep() {
    const { t } = useTranslation();
    const account = useAccount();
    const form = useBirthForm();
    const { data: friends = [] } = useFriends();
    const [unticked, setUnticked] = useState<Record<string, boolean>>({});

    // Only invites that were named here are joined. Any other waits in Friends as a request.
    const invites = friends.filter(({ status }) => status === 'request');
    const joinInvites = invites.map(({ id }) => id).filter((id) => !unticked[id]);

    return (
        <Screen>
            <StepHead
                {...STEPS.birth}
                title={t('birth.welcomeTitle')}
                text={t('birth.welcomeText')}
            />
            <BirthForm
                form={form}
                buttonLabel={t('common.continue')}
                save={(birth) => account.saveFirstBirth({ ...birth, joinInvites })}
            >
                {invites.length > 0 && (
                    <Section title={t('friends.invitedBy')}>
                        <Card variant="rows">
                            {invites.map(({ id, email }) => (
                                <SwitchRow
                                    key={id}
                                    icon="user"
                                    title={email}
                                    value={!unticked[id]}
                                    onChange={(joins) => setUnticked({ ...unticked, [id]: !joins })}
                                />
                            ))}
                        </Card>
                        <Text variant="small" color="muted">
                            {t('friends.joinTerms')}
                        </Text>
                    </Section>
                )}
            </BirthForm>
            <AccountOptions />
        </Screen>
    );
}
