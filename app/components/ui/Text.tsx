import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { colors, textStyles, type ColorName } from '@/theme';

type Props = TextProps & {
    variant?: keyof typeof textStyles;
    color?: ColorName;
    centered?: boolean;
};

export function Text({ variant = 'body', color = 'text', centered, style, ...props }: Props) {
    return (
        <NativeText
            style={[
                textStyles[variant],
                { color: colors[color] },
                centered && styles.centered,
                style,
            ]}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    centered: { textAlign: 'center' },
});
