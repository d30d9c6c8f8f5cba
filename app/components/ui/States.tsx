import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, space } from '@/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type MessageProps = {
    icon: IconName;
    text: string;
    action?: { label: string; onPress: () => void };
};

/** An empty, offline or error state. */
export function Message({ icon, text, action }: MessageProps) {
    return (
        <View style={styles.centre}>
            <Icon name={icon} color="lavender" size={32} />
            <Text variant="prose" centered>
                {text}
            </Text>
            {action && <Button variant="soft" {...action} />}
        </View>
    );
}

type LoadingProps = { label: string };

export function Loading({ label }: LoadingProps) {
    return (
        <View style={styles.centre}>
            <ActivityIndicator accessible aria-label={label} color={colors.gold} />
        </View>
    );
}

const styles = StyleSheet.create({
    centre: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.lg,
        padding: space.xl,
    },
});
