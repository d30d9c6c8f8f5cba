import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmailForm } from '@/components/forms/EmailForm';
import { StepHead } from '@/components/forms/StepHead';
import { LegalLinks } from '@/components/legal/LegalLinks';
import { Button, Text } from '@/components/ui';
import { SignOutNote } from './SignOutNote';
import { STEPS } from './steps';

type Props = {
    /** The address that a code was last asked for, or empty. */
    lastEmail: string;
    send: (email: string) => Promise<void>;
    onHasCode: () => void;
};

export function EmailStep({ lastEmail, send, onHasCode }: Props) {
    const { t } = useTranslation();

    return (
        <>
            <StepHead {...STEPS.email} title={t('signIn.title')} text={t('signIn.text')} />
            <SignOutNote />
            <EmailForm
                isOwn
                initial={lastEmail}
                label={t('signIn.email')}
                buttonLabel={t('signIn.sendCode')}
                send={send}
            />
            {/* A slow mail can still arrive after the request for it has timed out. */}
            {lastEmail !== '' && (
                <Button variant="plain" label={t('signIn.hasCode')} onPress={onHasCode} />
            )}
            <View>
                <Text variant="small" color="muted" centered>
                    {t('legal.agreement')}
                </Text>
                <LegalLinks />
            </View>
        </>
    );
}
