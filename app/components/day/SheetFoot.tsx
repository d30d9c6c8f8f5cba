import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { Button, ErrorText, Icon, Tappable, Text } from '@/components/ui';
import { useClock } from '@/contexts/ClockContext';
import { useTodoLine } from '@/hooks/useTodoLine';
import { colors, corners, gradients, space, textStyles, TOUCH_SIZE } from '@/theme';
import { SHEET_FRAME, SHEET_MARGIN } from './Paper';

/** The foot's height while it has no message to show. */
export const USUAL_FOOT_HEIGHT = space.xs + TOUCH_SIZE + space.md;

type Props = { onHeight: (height: number) => void };

/** The to-do line and "+". They lie over the pager, so a new pager takes neither text nor focus. */
export function SheetFoot({ onHeight }: Props) {
    const { t } = useTranslation();
    const { format } = useClock();
    const line = useTodoLine();

    return (
        <View
            onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
            style={styles.foot}
        >
            <ErrorText>{line.error}</ErrorText>
            {line.otherDate && (
                <View style={styles.otherDay}>
                    <Text variant="smallStrong" color="gold" maxFontSizeMultiplier={1.5}>
                        {t('pad.line.forDay', { day: format.shortDay(line.otherDate) })}
                    </Text>
                    <Button
                        variant="plain"
                        label={t('pad.line.moveHere')}
                        maxFontSizeMultiplier={1.5}
                        onPress={line.moveHere}
                    />
                </View>
            )}
            <View style={styles.line}>
                <TextInput
                    aria-label={t('pad.line.label')}
                    placeholder={t('pad.line.label')}
                    value={line.text}
                    onChangeText={line.type}
                    onSubmitEditing={line.submit}
                    submitBehavior="submit"
                    enterKeyHint="next"
                    keyboardAppearance="dark"
                    placeholderTextColor={colors.muted}
                    cursorColor={colors.gold}
                    style={[styles.input, line.error !== undefined && styles.invalid]}
                />
                <Tappable aria-label={t('agenda.add')} onPress={line.openEditor}>
                    <LinearGradient
                        colors={gradients.gold}
                        start={[0, 0]}
                        end={[1, 1]}
                        style={styles.plus}
                    >
                        <Icon name="plus" color="onGold" size={24} />
                    </LinearGradient>
                </Tappable>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    foot: {
        position: 'absolute',
        left: SHEET_MARGIN,
        right: SHEET_MARGIN,
        bottom: SHEET_FRAME.bottom,
        gap: space.xs,
        paddingTop: space.xs,
        paddingRight: space.md,
        paddingBottom: space.md,
        paddingLeft: space.lg,
    },
    otherDay: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
    },
    line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: TOUCH_SIZE,
        paddingHorizontal: space.lg,
        paddingVertical: 0,
        borderRadius: corners.pill,
        borderWidth: 1,
        borderColor: colors.hairline,
        backgroundColor: colors.inset,
        color: colors.text,
        fontFamily: textStyles.prose.fontFamily,
        fontSize: textStyles.prose.fontSize,
    },
    invalid: { borderColor: colors.error },
    plus: {
        width: TOUCH_SIZE,
        height: TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: corners.pill,
    },
});
