import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmailForm } from '@/components/forms/EmailForm';
import { StepHead } from '@/components/forms/StepHead';
import { LegalLinks } from '@/components/legal/LegalLinks';
import { Text } from '@/components/ui';
import { useAuth } from '@/contexts/AuthContext';
import { SignOutNote } from './SignOutNote';
import { STEPS } from './steps';

type Props = { initial: string; onSent: (email: string) => void };

export function EmailStep({ initial, onSent }: Props) {
    const { t } = useTranslation();
    const { guestApi } = useAuth();

    return (
        <>
            <StepHead {...STEPS.email} title={t('signIn.title')} text={t('signIn.text')} />
            <SignOutNote />
            <EmailForm
                isOwn
                initial={initial}
                label={t('signIn.email')}
                buttonLabel={t('signIn.sendCode')}
                send={(email) => guestApi.sendCode(email).then(() => onSent(email))}
            />
            <View>
                <Text variant="small" color="muted" centered>
                    {t('legal.agreement')}
                </Text>
                <LegalLinks />
            </View>
        </>
    );
}
