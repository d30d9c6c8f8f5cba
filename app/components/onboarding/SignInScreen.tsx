import { useState } from 'react';
import { Screen } from '@/components/ui';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen() {
    const [email, setEmail] = useState('');
    const [isSent, setSent] = useState(false);

    function askForCode(address: string) {
        setEmail(address);
        setSent(true);
    }

    return (
        <Screen>
            {isSent ? (
                <CodeStep email={email} onCorrect={() => setSent(false)} />
            ) : (
                <EmailStep initial={email} onSent={askForCode} />
            )}
        </Screen>
    );
}
