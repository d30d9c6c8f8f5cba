import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { colors, space, TOUCH_SIZE } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

type Caption = { icon: IconName; title: string; detail?: string };

type RowProps = Caption & { onPress?: () => void; children?: ReactNode };

/** Tapped as a whole, or with controls at its end. */
export function Row({ onPress, children, ...caption }: RowProps) {
    if (onPress) {
        return (
            <Tappable onPress={() => onPress()} style={styles.row}>
                <RowCaption {...caption} />
                <Icon name="chevron-right" />
            </Tappable>
        );
    }
    return (
        <View style={[styles.row, styles.wrapping]}>
            <RowCaption {...caption} />
            {children && <View style={styles.controls}>{children}</View>}
        </View>
    );
}

type SwitchRowProps = Caption & { value: boolean; onChange: (value: boolean) => void };

/** The whole row takes the tap, and is what a screen reader knows as the switch. */
export function SwitchRow({ value, onChange, ...caption }: SwitchRowProps) {
    return (
        <Tappable
            role="switch"
            aria-checked={value}
            onPress={() => onChange(!value)}
            style={styles.row}
        >
            <RowCaption {...caption} />
            <View aria-hidden style={styles.switch}>
                <Switch
                    value={value}
                    onValueChange={onChange}
                    trackColor={{ false: colors.fieldEdge, true: colors.goldDark }}
                    ios_backgroundColor={colors.fieldEdge}
                    thumbColor={colors.moonLight}
                />
            </View>
        </Tappable>
    );
}

function RowCaption({ icon, title, detail }: Caption) {
    return (
        <View style={styles.caption}>
            <Icon name={icon} />
            <View style={styles.texts}>
                <Text variant="prose">{title}</Text>
                {detail && (
                    <Text variant="small" color="muted">
                        {detail}
                    </Text>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        columnGap: space.sm,
        minHeight: TOUCH_SIZE + space.sm,
        paddingVertical: space.xs,
    },
    wrapping: {
        flexWrap: 'wrap',
        alignContent: 'center',
        rowGap: space.xs,
        paddingBottom: space.sm,
    },
    caption: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        flexGrow: 1,
        flexShrink: 1,
    },
    texts: { flexShrink: 1, paddingVertical: space.xs },
    controls: {
        flexDirection: 'row',
        alignItems: 'center',
        flexWrap: 'wrap',
        flexShrink: 1,
        gap: space.sm,
    },
    switch: { pointerEvents: 'none' },
});
