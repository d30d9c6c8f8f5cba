import type { ProductId } from '@phaseleaf/contract';
import { useTranslation } from 'react-i18next';
import { StackBar } from '@/components/navigation/StackBar';
import { Screen } from '@/components/ui';
import { useGoBack } from '@/hooks/useGoBack';
import { Paywall } from './Paywall';

type Props = { suggested?: ProductId };

export function PaywallScreen({ suggested }: Props) {
    const { t } = useTranslation();
    const goBack = useGoBack();

    return (
        <Screen header={<StackBar leave="close" title={t('paywall.plans')} />}>
            <Paywall suggested={suggested} onGranted={goBack} />
        </Screen>
    );
}
