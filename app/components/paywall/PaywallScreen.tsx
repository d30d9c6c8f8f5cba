import type { ProductId } from '@phaseleaf/contract';
import { useTranslation } from 'react-i18next';
import { StackBar } from '@/components/navigation/StackBar';
import { Screen } from '@/components/ui';
import { useProfile } from '@/contexts/ProfileContext';
import { useGoBack } from '@/hooks/useGoBack';
import { useOnChange } from '@/hooks/useOnChange';
import { Paywall } from './Paywall';

type Props = { suggested?: ProductId };

export function PaywallScreen({ suggested }: Props) {
    const { t } = useTranslation();
    const goBack = useGoBack();

    // A purchase that is sent again in the background ends the visit too.
    useOnChange(JSON.stringify(useProfile().entitlement), goBack);

    return (
        <Screen header={<StackBar leave="close" title={t('paywall.plans')} />}>
            <Paywall suggested={suggested} onGranted={goBack} />
        </Screen>
    );
}
