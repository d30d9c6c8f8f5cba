import { PRODUCTS } from '@phaseleaf/contract';
import { useLocalSearchParams } from 'expo-router';
import { PaywallScreen } from '@/components/paywall/PaywallScreen';

export default function PaywallRoute() {
    const { product } = useLocalSearchParams();
    return <PaywallScreen suggested={PRODUCTS.find((id) => id === product)} />;
}
