import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { colors, corners, TOUCH_SIZE } from '@/theme';

type Props = { email: string };

export function Initial({ email }: Props) {
    return (
        <View aria-hidden style={styles.disc}>
            <Text variant="heading" color="lavender" allowFontScaling={false}>
                {email.charAt(0).toUpperCase()}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    disc: {
        width: TOUCH_SIZE,
        height: TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: corners.pill,
        backgroundColor: colors.chip,
    },
});
