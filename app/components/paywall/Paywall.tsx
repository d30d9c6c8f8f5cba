import type { ProductId } from '@phaseleaf/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Loaded } from '@/components/feedback/ServerTrouble';
import { LegalLinks } from '@/components/legal/LegalLinks';
import { Intro, Row, Text } from '@/components/ui';
import { useOutbox } from '@/contexts/ProfileContext';
import { useServerQuery } from '@/hooks/useServerQuery';
import { Checkout } from './Checkout';
import { StoreTrouble } from './StoreTrouble';

type Props = { suggested?: ProductId; onGranted?: () => void };

/** A paid screen shows this in its own place, so that a purchase lands where one was going. */
export function Paywall({ suggested = 'yearlyUpfront', onGranted }: Props) {
    const { t } = useTranslation();
    const query = useServerQuery(['offers'], useOutbox().purchases.loadOffers);

    return (
        <Loaded query={query}>
            {(offers) => (
                <>
                    <Intro title={t('paywall.title')} />
                    <View>
                        <Row
                            icon="message-circle"
                            {...t('paywall.benefits.ask', { returnObjects: true })}
                        />
                        <Row
                            icon="compass"
                            {...t('paywall.benefits.readings', { returnObjects: true })}
                        />
                        <Row
                            icon="home"
                            {...t('paywall.benefits.house', { returnObjects: true })}
                        />
                    </View>
                    {'failure' in offers ? (
                        <StoreTrouble failure={offers.failure} onRetry={() => query.refetch()} />
                    ) : (
                        <Checkout
                            offers={offers.value}
                            suggested={suggested}
                            onGranted={onGranted}
                        />
                    )}
                    <Text variant="small" color="muted" centered>
                        {t('paywall.alwaysFree')}
                    </Text>
                    <LegalLinks />
                </>
            )}
        </Loaded>
    );
}
