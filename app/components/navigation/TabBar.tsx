import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Icon, Tappable, Text } from '@/components/ui';
import { usePad } from '@/contexts/PadContext';
import { colors, corners, space } from '@/theme';

const TABS = [
    { route: 'index', label: 'tabs.today', icon: 'sunrise' },
    { route: 'month', label: 'tabs.month', icon: 'calendar' },
    { route: 'sky', label: 'tabs.sky', icon: 'star' },
    { route: 'ask', label: 'tabs.ask', icon: 'message-circle' },
    { route: 'friends', label: 'tabs.friends', icon: 'users' },
] as const;

// VoiceOver has no word for a tab, and would name no role at all.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
    const { t } = useTranslation();
    const pad = usePad();
    const openRoute = state.routes[state.index].name;

    function press(route: string) {
        const isTodayAgain = route === 'index' && openRoute === 'index';
        if (isTodayAgain) pad.move({ type: 'button', date: pad.today() });
        else navigation.navigate(route);
    }

    return (
        <View
            role="tablist"
            style={[styles.bar, { paddingBottom: Math.max(insets.bottom, space.sm) }]}
        >
            {TABS.map(({ route, label, icon }) => {
                const isOpen = route === openRoute;
                const color = isOpen ? 'gold' : 'muted';
                return (
                    <Tappable
                        key={route}
                        role={TAB_ROLE}
                        aria-label={t(label)}
                        aria-selected={isOpen}
                        onPress={() => press(route)}
                        style={styles.tab}
                    >
                        <View style={[styles.halo, isOpen && styles.lit]}>
                            <Icon name={icon} color={color} size={20} />
                        </View>
                        <Text variant="tab" color={color} maxFontSizeMultiplier={1.3}>
                            {t(label)}
                        </Text>
                    </Tappable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', paddingTop: space.xs, backgroundColor: colors.tabBar },
    tab: { flex: 1, alignItems: 'center' },
    halo: { padding: 6, borderRadius: corners.pill, overflow: 'hidden' },
    lit: { backgroundColor: colors.goldWash },
});
