import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { space } from '@/theme';

type Props = { title: string; children?: ReactNode };

export function AgendaHeading({ title, children }: Props) {
    return (
        <View style={styles.heading}>
            <Text role="heading" variant="label" color="muted" style={styles.title}>
                {title}
            </Text>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    heading: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: space.lg,
    },
    title: { marginVertical: space.xs },
});
