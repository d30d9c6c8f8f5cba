import { Tabs } from 'expo-router/js-tabs';
import { TabBar } from '@/components/navigation/TabBar';
import { LeftoversProvider } from '@/contexts/LeftoversContext';

export default function TabsLayout() {
    return (
        <LeftoversProvider>
            <Tabs
                screenOptions={{ headerShown: false }}
                tabBar={(props) => <TabBar {...props} />}
            />
        </LeftoversProvider>
    );
}
