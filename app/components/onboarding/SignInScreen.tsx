import { useEffect, useState } from 'react';
import { Screen } from '@/components/ui';
import { useAuthStore } from '@/contexts/AuthContext';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen() {
    const { codeRequest } = useAuthStore();
    const [step, setStep] = useState<'email' | 'code'>();
    const [email, setEmail] = useState('');

    useEffect(() => {
        codeRequest.read().then((request) => {
            setEmail(request?.email ?? '');
            setStep(request?.isConfirmed ? 'code' : 'email');
        });
    }, [codeRequest]);

    async function sendCode(address: string) {
        await codeRequest.send(address).finally(() => setEmail(address));
        setStep('code');
    }

    return (
        <Screen>
            {step === 'email' && (
                <EmailStep lastEmail={email} send={sendCode} onHasCode={() => setStep('code')} />
            )}
            {step === 'code' && <CodeStep email={email} onChangeAddress={() => setStep('email')} />}
        </Screen>
    );
}
