import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, corners, space } from '@/theme';
import { Button } from './Button';
import { Text } from './Text';

type Props = { title: string; dismissLabel: string; onDismiss: () => void; children: ReactNode };

/** A panel over the foot of the screen. */
export function Dialog({ title, dismissLabel, onDismiss, children }: Props) {
    const { bottom } = useSafeAreaInsets();

    return (
        <Modal transparent animationType="fade" onRequestClose={onDismiss}>
            <Pressable aria-hidden onPress={onDismiss} style={styles.backdrop} />
            <View style={[styles.panel, { paddingBottom: bottom + space.sm }]}>
                <Text role="heading" variant="heading" centered>
                    {title}
                </Text>
                <ScrollView
                    alwaysBounceVertical={false}
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={styles.content}
                >
                    {children}
                </ScrollView>
                <Button variant="plain" label={dismissLabel} onPress={onDismiss} />
            </View>
        </Modal>
    );
}

const styles = StyleSheet.create({
    backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.shade },
    panel: {
        marginTop: 'auto',
        maxHeight: '90%',
        gap: space.sm,
        padding: space.lg,
        borderTopLeftRadius: corners.lg,
        borderTopRightRadius: corners.lg,
        backgroundColor: colors.card,
    },
    content: { gap: space.sm },
});
