import { useTranslation } from 'react-i18next';
import { Card, Text } from '@/components/ui';
import { useAuthStore } from '@/contexts/AuthContext';
import { useObservable } from '@/hooks/useObservable';

/** Says why the user is at sign-in, unless they chose to be. */
export function SignOutNote() {
    const { t } = useTranslation();
    const auth = useObservable(useAuthStore());

    if (auth.status !== 'signedOut' || !auth.reason) return null;
    const { cause, unsaved } = auth.reason;
    return (
        <Card variant="goldEdged">
            <Text role="alert">{t(`signedOut.${cause}`)}</Text>
            {unsaved && <Text variant="strong">{t(`signedOut.unsaved.${unsaved}`)}</Text>}
        </Card>
    );
}
