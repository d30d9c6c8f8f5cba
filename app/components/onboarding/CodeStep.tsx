import { CODE_MINUTES, verifyRequestSchema, type Session } from '@phaseleaf/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionTrouble } from '@/components/feedback/ServerTrouble';
import { StepHead } from '@/components/forms/StepHead';
import { Button, Card, Field } from '@/components/ui';
import { useAuthStore } from '@/contexts/AuthContext';
import { useShowNotice } from '@/contexts/NoticeContext';
import { useTask } from '@/hooks/useTask';
import { STEPS } from './steps';

type Props = { email: string; onChangeAddress: () => void };

export function CodeStep({ email, onChangeAddress }: Props) {
    const { t } = useTranslation();
    const auth = useAuthStore();
    const showNotice = useShowNotice();
    const [code, setCode] = useState('');
    const [problem, setProblem] = useState<string>();
    // A code works once, so its session is kept for a retry if the connection then drops.
    const [verified, setVerified] = useState<Session>();

    const signingIn = useTask(async () => {
        const typed = verifyRequestSchema.safeParse({ email, code });
        setProblem(typed.error?.issues[0].message);
        if (!typed.success) return;
        const session = verified ?? (await auth.verifyCode(email, typed.data.code));
        setVerified(session);
        await auth.signIn(session.token);
    });

    const resending = useTask(async () => {
        setProblem(undefined);
        signingIn.clearError();
        await auth.codeRequest.send(email);
        setCode('');
        showNotice(t('signIn.resent'));
    });

    function signIn() {
        resending.clearError();
        signingIn.run();
    }

    return (
        <>
            <StepHead
                {...STEPS.code}
                title={t('signIn.codeTitle')}
                text={t('signIn.codeText', { email, minutes: CODE_MINUTES })}
            />
            <Card>
                <Field
                    autoFocus
                    label={t('signIn.code')}
                    inputMode="numeric"
                    autoComplete="one-time-code"
                    value={code}
                    onChangeText={setCode}
                    onSubmitEditing={signIn}
                    error={problem}
                />
                <ActionTrouble error={signingIn.error} onRetry={signIn} />
            </Card>
            <Button label={t('signIn.signIn')} busy={signingIn.busy} onPress={signIn} />
            <View>
                <Button
                    variant="plain"
                    label={t('signIn.resend')}
                    busy={resending.busy}
                    onPress={resending.run}
                />
                <ActionTrouble error={resending.error} onRetry={resending.run} />
                <Button variant="plain" label={t('signIn.correct')} onPress={onChangeAddress} />
            </View>
        </>
    );
}
