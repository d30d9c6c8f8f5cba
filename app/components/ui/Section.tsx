import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Text } from './Text';

type Props = { title: string; children: ReactNode };

export function Section({ title, children }: Props) {
    return (
        <View style={styles.section}>
            <Text role="heading" variant="label" color="muted">
                {title}
            </Text>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    section: { gap: space.sm },
});
