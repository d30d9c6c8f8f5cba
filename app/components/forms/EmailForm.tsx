import { emailField } from '@phaseleaf/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Field } from '@/components/ui';
import { useOnChange } from '@/hooks/useOnChange';
import { useTask } from '@/hooks/useTask';
import { ActionTrouble } from '../feedback/ServerTrouble';

type Props = {
    label: string;
    buttonLabel: string;
    initial?: string;
    /** Lets the phone suggest the user's own address. */
    isOwn?: boolean;
    /** When this changes, the last attempt's error is out of date and is cleared. */
    errorResetKey?: string;
    send: (email: string) => Promise<unknown>;
};

export function EmailForm({
    label,
    buttonLabel,
    initial = '',
    isOwn,
    errorResetKey = '',
    send,
}: Props) {
    const { t } = useTranslation();
    const [text, setText] = useState(initial);
    const [problem, setProblem] = useState<string>();

    const sending = useTask(async () => {
        const email = emailField.safeParse(text);
        setProblem(email.error?.issues[0].message);
        if (!email.success) return;
        await send(email.data);
        setText('');
    });
    useOnChange(errorResetKey, sending.clearError);

    function edit(newText: string) {
        setText(newText);
        setProblem(undefined);
        sending.clearError();
    }

    return (
        <>
            <Card>
                <Field
                    label={label}
                    placeholder={t('common.sampleEmail')}
                    inputMode="email"
                    autoCapitalize="none"
                    autoCorrect={false}
                    autoComplete={isOwn ? 'email' : 'off'}
                    returnKeyType="send"
                    value={text}
                    onChangeText={edit}
                    onSubmitEditing={() => sending.run()}
                    error={problem}
                />
                <ActionTrouble error={sending.error} onRetry={sending.run} />
            </Card>
            <Button label={buttonLabel} busy={sending.busy} onPress={sending.run} />
        </>
    );
}
