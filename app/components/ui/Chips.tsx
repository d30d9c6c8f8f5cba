import { StyleSheet, View } from 'react-native';
import { colors, corners, space } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

type Props<Value> = {
    options: { value: Value; label: string; icon?: IconName }[];
    chosen: Value | null;
    onChoose: (value: Value) => void;
};

export function Chips<Value extends string | number>({ options, chosen, onChoose }: Props<Value>) {
    return (
        <View role="radiogroup" style={styles.group}>
            {options.map(({ value, label, icon }) => (
                <Tappable
                    key={label}
                    role="radio"
                    aria-label={label}
                    aria-checked={value === chosen}
                    onPress={() => onChoose(value)}
                    style={[styles.chip, value === chosen && styles.chosen]}
                >
                    {icon && <Icon name={icon} color="text" size={16} />}
                    <Text variant="strong">{label}</Text>
                </Tappable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    chip: {
        flexGrow: 1,
        justifyContent: 'center',
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        paddingHorizontal: space.md,
        borderRadius: corners.pill,
        backgroundColor: colors.chip,
    },
    chosen: { backgroundColor: colors.indigo },
});
