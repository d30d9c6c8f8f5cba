import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { Icon, Tappable } from '@/components/ui';
import { colors, corners, space, textStyles } from '@/theme';

type Props = { value: string; onChange: (query: string) => void };

export function SearchField({ value, onChange }: Props) {
    const { t } = useTranslation();

    return (
        <View style={styles.field}>
            <Icon name="search" />
            <TextInput
                aria-label={t('journal.search')}
                placeholder={t('journal.search')}
                value={value}
                onChangeText={onChange}
                autoCapitalize="none"
                autoCorrect={false}
                returnKeyType="search"
                keyboardAppearance="dark"
                placeholderTextColor={colors.muted}
                cursorColor={colors.gold}
                maxFontSizeMultiplier={1.5}
                style={styles.input}
            />
            {value !== '' && (
                <Tappable
                    aria-label={t('journal.clear')}
                    onPress={() => onChange('')}
                    style={styles.clear}
                >
                    <Icon name="x" />
                </Tappable>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        marginHorizontal: space.lg,
        marginVertical: space.sm,
        paddingLeft: space.lg,
        paddingRight: space.xs,
        borderRadius: corners.pill,
        borderWidth: 1,
        borderColor: colors.hairline,
        backgroundColor: colors.field,
    },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: 46,
        color: colors.text,
        fontFamily: textStyles.prose.fontFamily,
        fontSize: textStyles.prose.fontSize,
    },
    clear: { alignItems: 'center', justifyContent: 'center' },
});
