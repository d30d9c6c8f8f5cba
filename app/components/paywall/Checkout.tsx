import type { ProductId } from '@phaseleaf/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Trouble } from '@/components/feedback/ServerTrouble';
import { Button, Card, Option, Text } from '@/components/ui';
import { useNow } from '@/contexts/ClockContext';
import { useShowNotice } from '@/contexts/NoticeContext';
import { useProfile } from '@/contexts/ProfileContext';
import { useCheckout } from '@/hooks/useCheckout';
import { ownedProducts, productsForSale } from '@/services/account/products';
import { Refusal } from '@/services/api/request';
import type { Offer } from '@/services/ports/billing';
import { space } from '@/theme';
import { ProductText } from './ProductText';

type Props = { offers: Offer[]; suggested: ProductId; onGranted?: () => void };

export function Checkout({ offers, suggested, onGranted }: Props) {
    const { t } = useTranslation();
    const { entitlement } = useProfile();
    const now = useNow();
    const showNotice = useShowNotice();
    const [chosen, setChosen] = useState(suggested);

    const forSale = productsForSale(entitlement, now);
    const shownOffers = offers.filter(({ productId }) => forSale.includes(productId));
    const selected = shownOffers.find(({ productId }) => productId === chosen)?.productId;
    const kind = selected === 'birthTimeUnlock' ? 'once' : 'plan';
    const { buy, restore, failure, busy } = useCheckout(
        selected,
        onGranted ?? (() => showNotice(t('paywall.granted'))),
    );

    return (
        <>
            <View style={styles.products}>
                {ownedProducts(entitlement, now).map((product) => (
                    <Card key={product} variant="inset">
                        <ProductText product={product} isOwned />
                    </Card>
                ))}
                {shownOffers.map(({ productId, price }) => (
                    <Option
                        key={productId}
                        isChosen={productId === selected}
                        onChoose={() => setChosen(productId)}
                    >
                        <ProductText product={productId} price={price} />
                    </Option>
                ))}
            </View>
            {failure?.problem instanceof Refusal ? (
                <Trouble text={failure.problem.message} />
            ) : (
                failure && (
                    <Trouble
                        text={t(`paywall.problem.${failure.problem}`)}
                        onRetry={failure.retry}
                    />
                )
            )}
            {shownOffers.length > 0 && (
                <Button
                    label={t(`paywall.buy.${kind}`)}
                    disabled={!buy || failure?.problem === 'unsent'}
                    busy={busy}
                    onPress={() => buy?.()}
                />
            )}
            <Text variant="small" color="muted" centered>
                {t(`paywall.terms.${kind}`)}
            </Text>
            <Button
                variant="plain"
                label={t('paywall.restore')}
                disabled={busy}
                onPress={restore}
            />
        </>
    );
}

const styles = StyleSheet.create({
    products: { gap: space.sm },
});
