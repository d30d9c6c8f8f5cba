import { useState } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, corners, shadows, space, textStyles } from '@/theme';
import { ErrorText } from './ErrorText';
import { Text } from './Text';

const WRAPPING: TextInputProps = {
    multiline: true,
    scrollEnabled: false,
    submitBehavior: 'blurAndSubmit',
    returnKeyType: 'done',
};

type Props = Omit<TextInputProps, 'onFocus' | 'onBlur' | 'style'> & {
    label: string;
    error?: string;
    /** For a sentence that has to be seen whole: it wraps, and Return ends it. */
    wraps?: boolean;
};

export function Field({ label, error, wraps, ...input }: Props) {
    const [focused, setFocused] = useState(false);

    return (
        <View style={styles.field}>
            <Text aria-hidden variant="label" color="muted">
                {label}
            </Text>
            <TextInput
                aria-label={label}
                keyboardAppearance="dark"
                placeholderTextColor={colors.muted}
                cursorColor={colors.gold}
                // A field that grows lets the screen keep the caret above the keyboard.
                scrollEnabled={!input.multiline}
                {...(wraps && WRAPPING)}
                onFocus={() => setFocused(true)}
                onBlur={() => setFocused(false)}
                style={[
                    styles.input,
                    input.multiline && styles.multiline,
                    focused && styles.focused,
                    error !== undefined && styles.invalid,
                ]}
                {...input}
            />
            <ErrorText>{error}</ErrorText>
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: space.sm },
    input: {
        minHeight: 50,
        paddingHorizontal: space.lg,
        paddingVertical: space.md,
        borderRadius: corners.md,
        borderWidth: 1,
        borderColor: colors.hairline,
        backgroundColor: colors.field,
        color: colors.text,
        fontFamily: textStyles.prose.fontFamily,
        fontSize: textStyles.prose.fontSize,
    },
    multiline: { minHeight: 104, textAlignVertical: 'top' },
    focused: { borderColor: colors.fieldEdge, boxShadow: shadows.focusGlow },
    invalid: { borderColor: colors.error },
});
