import type { ProductId } from '@phaseleaf/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { space } from '@/theme';

type Props = { product: ProductId; price?: string; isOwned?: boolean };

export function ProductText({ product, price, isOwned }: Props) {
    const { t } = useTranslation();
    const tag = isOwned ? t('paywall.owned') : price && t(`products.${product}.price`, { price });

    return (
        <>
            <View style={styles.titleRow}>
                <Text variant="strong">{t(`products.${product}.name`)}</Text>
                <Text variant="strong" color="gold">
                    {tag}
                </Text>
            </View>
            <Text variant="small" color="muted">
                {t(`products.${product}.includes`)}
            </Text>
        </>
    );
}

const styles = StyleSheet.create({
    titleRow: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        columnGap: space.sm,
    },
});
