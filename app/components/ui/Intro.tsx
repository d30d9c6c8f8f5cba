import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Text } from './Text';

type Props = { title: string; text?: string; centered?: boolean };

export function Intro({ title, text, centered }: Props) {
    return (
        <View style={styles.intro}>
            <Text role="heading" variant="title" centered={centered} maxFontSizeMultiplier={1.5}>
                {title}
            </Text>
            {text && (
                <Text color="muted" centered={centered}>
                    {text}
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    intro: { gap: space.xs, paddingHorizontal: space.xs },
});
