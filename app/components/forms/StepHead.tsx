import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MoonGlyph } from '@/components/moon/MoonGlyph';
import { Meter } from '@/components/ui';
import { space } from '@/theme';
import { Intro } from '../ui/Intro';

type Props = { step: number; of: number; title: string; text?: string };

/** Heads one step of a flow. The moon fills as the flow goes on. */
export function StepHead({ step, of, ...intro }: Props) {
    const { t } = useTranslation();

    return (
        <View style={styles.head}>
            <Meter label={t('common.step', { step, of })} value={step} max={of} />
            <View style={styles.moon}>
                <MoonGlyph light={{ illumination: step / of, waxing: true }} size={64} />
            </View>
            <Intro centered {...intro} />
        </View>
    );
}

const styles = StyleSheet.create({
    head: { gap: space.lg, paddingTop: space.sm },
    moon: { alignItems: 'center', paddingTop: space.sm },
});
