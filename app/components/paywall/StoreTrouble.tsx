import { PRODUCTS } from '@phaseleaf/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Trouble } from '@/components/feedback/ServerTrouble';
import { Button, Card } from '@/components/ui';
import { useNow } from '@/contexts/ClockContext';
import { useProfile } from '@/contexts/ProfileContext';
import { useGoBack } from '@/hooks/useGoBack';
import { ownedProducts } from '@/services/account/products';
import type { BillingFailure } from '@/services/ports/billing';
import { space } from '@/theme';
import { ProductText } from './ProductText';

type Props = { failure: BillingFailure; onRetry: () => void };

/** Describes the products without prices, when the store will not give its offers. */
export function StoreTrouble({ failure, onRetry }: Props) {
    const { t } = useTranslation();
    const owned = ownedProducts(useProfile().entitlement, useNow());
    const goBack = useGoBack();

    return (
        <>
            <Trouble text={t(`paywall.problem.${failure}`)} onRetry={onRetry} />
            <View style={styles.products}>
                {PRODUCTS.map((product) => (
                    <Card key={product} variant="inset">
                        <ProductText product={product} isOwned={owned.includes(product)} />
                    </Card>
                ))}
            </View>
            <Button variant="soft" label={t('paywall.leave')} onPress={goBack} />
        </>
    );
}

const styles = StyleSheet.create({
    products: { gap: space.sm },
});
