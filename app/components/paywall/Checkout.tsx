import { activePlan, PRODUCTS, unlocks, type ProductId } from '@phaseleaf/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionTrouble, Trouble } from '@/components/feedback/ServerTrouble';
import { Button, Card, Option, Text } from '@/components/ui';
import { useNow } from '@/contexts/ClockContext';
import { useProfile } from '@/contexts/ProfileContext';
import { useShowNotice } from '@/contexts/NoticeContext';
import { useCheckout } from '@/hooks/useCheckout';
import { useGoBack } from '@/hooks/useGoBack';
import type { BillingResult, Offer } from '@/services/ports/billing';
import { space } from '@/theme';
import { ProductText } from './ProductText';

type Props = {
    offers: BillingResult<Offer[]>;
    suggested: ProductId;
    onGranted?: () => void;
    reloadOffers: () => void;
};

export function Checkout({ offers, suggested, onGranted, reloadOffers }: Props) {
    const { t } = useTranslation();
    const { entitlement } = useProfile();
    const now = useNow();
    const showNotice = useShowNotice();
    const goBack = useGoBack();
    const [chosen, setChosen] = useState(suggested);
    const checkout = useCheckout(onGranted ?? (() => showNotice(t('paywall.granted'))));

    const priceOf = (product: ProductId) =>
        'value' in offers
            ? offers.value.find(({ productId }) => productId === product)?.price
            : undefined;
    const isOwned = (product: ProductId) =>
        product === 'birthTimeUnlock'
            ? unlocks(entitlement, 'birthTime', now)
            : product === activePlan(entitlement, now);
    const isForSale = (product: ProductId) => priceOf(product) !== undefined && !isOwned(product);

    function cardFor(product: ProductId) {
        const text = (
            <ProductText product={product} price={priceOf(product)} isOwned={isOwned(product)} />
        );
        if (!isForSale(product))
            return (
                <Card key={product} variant="inset">
                    {text}
                </Card>
            );
        return (
            <Option key={product} isChosen={product === chosen} onChoose={() => setChosen(product)}>
                {text}
            </Option>
        );
    }

    const products = <View style={styles.products}>{PRODUCTS.map(cardFor)}</View>;

    if ('failure' in offers) {
        return (
            <>
                <Trouble text={t(`paywall.setback.${offers.failure}`)} onRetry={reloadOffers} />
                {products}
                <Button variant="soft" label={t('paywall.leave')} onPress={goBack} />
            </>
        );
    }

    return (
        <>
            {products}
            {checkout.outcome && (
                <Trouble text={t(`paywall.setback.${checkout.outcome}`)} onRetry={checkout.retry} />
            )}
            <ActionTrouble error={checkout.error} onRetry={checkout.retry} />
            <Button
                label={chosen === 'birthTimeUnlock' ? t('paywall.buyOnce') : t('paywall.subscribe')}
                disabled={!isForSale(chosen) || checkout.outcome === 'unsent'}
                busy={checkout.busy}
                onPress={() => checkout.buy(chosen)}
            />
            <Text variant="small" color="muted" centered>
                {t('paywall.terms')}
            </Text>
            <Button variant="plain" label={t('paywall.restore')} onPress={checkout.restore} />
        </>
    );
}

const styles = StyleSheet.create({
    products: { gap: space.sm },
});
