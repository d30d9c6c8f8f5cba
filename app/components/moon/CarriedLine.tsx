import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { space } from '@/theme';

type Props = { text: string };

export function CarriedLine({ text }: Props) {
    return (
        <View style={styles.line}>
            <Icon name="feather" color="gold" size={15} />
            <Text variant="smallThought" color="gold" style={styles.text}>
                {text}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    text: { flex: 1 },
});
