import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Tappable, Text } from '@/components/ui';
import { colors, corners, gradients, space } from '@/theme';

type Props = { rowCount: number; onPress: () => void };

/** Shows that the sheet goes on below its edge, and with how many entries. */
export function MoreBelow({ rowCount, onPress }: Props) {
    const { t } = useTranslation();

    return (
        <>
            <LinearGradient colors={gradients.sheetEdge} style={styles.fade} />
            <Tappable
                accessibilityHint={t('pad.scrollsDown')}
                onPress={onPress}
                style={styles.button}
            >
                <View style={styles.pill}>
                    <Text variant="smallStrong" color="lavender" maxFontSizeMultiplier={1.5}>
                        {t('pad.more', { count: rowCount })}
                    </Text>
                    <Icon name="chevron-down" color="lavender" size={16} />
                </View>
            </Tappable>
        </>
    );
}

const styles = StyleSheet.create({
    fade: {
        position: 'absolute',
        bottom: 0,
        width: '100%',
        height: space.lg,
        pointerEvents: 'none',
    },
    button: { position: 'absolute', right: space.md, bottom: space.xs, justifyContent: 'flex-end' },
    pill: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.xs,
        paddingVertical: space.xs,
        paddingLeft: space.md,
        paddingRight: space.sm,
        borderRadius: corners.pill,
        borderWidth: 1,
        borderColor: colors.hairline,
        backgroundColor: colors.stub,
    },
});
