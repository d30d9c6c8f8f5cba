import { adjacentLunationId, type Lunation } from '@phaseleaf/astro';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { JournalButton } from '@/components/journal/JournalButton';
import { StackBar } from '@/components/navigation/StackBar';
import { Button } from '@/components/ui';
import { space } from '@/theme';

type Props = { lunation: Lunation };

export function MoonBar({ lunation }: Props) {
    const { t } = useTranslation();

    // Replacing the screen counts as leaving it, so unsaved writing is saved or asked about first.
    const stepBy = (step: 1 | -1) => router.replace(`/moon/${adjacentLunationId(lunation, step)}`);

    const buttons = (
        <View style={styles.buttons}>
            <Button
                variant="round"
                icon="chevron-left"
                label={t('moon.previous')}
                onPress={() => stepBy(-1)}
            />
            <Button
                variant="round"
                icon="chevron-right"
                label={t('moon.next')}
                onPress={() => stepBy(1)}
            />
            <JournalButton />
        </View>
    );

    return <StackBar action={buttons} />;
}

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', gap: space.sm },
});
