import { wholeSignHouse, type Sign } from '@phaseleaf/astro';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Tappable, Text } from '@/components/ui';
import { HOUSE_LINES } from '@/content/houseLines';
import { useProfile } from '@/contexts/ProfileContext';
import { useUnlocked } from '@/hooks/useUnlocked';
import { space } from '@/theme';

type Props = { moonSign: Sign };

export function HouseLine({ moonSign }: Props) {
    const { t } = useTranslation();
    const { birthTime, risingSign } = useProfile();

    if (!useUnlocked('houseLine')) return null;

    const line = (text: string) => (
        <>
            <Icon name="home" color="lavender" size={14} />
            <Text variant="small" color="lavender" style={styles.text}>
                {text}
            </Text>
        </>
    );

    if (birthTime && risingSign) {
        return (
            <View style={styles.line}>
                {line(HOUSE_LINES[wholeSignHouse(moonSign, risingSign) - 1])}
            </View>
        );
    }
    return (
        <Tappable
            role="link"
            onPress={() => router.navigate('/birth')}
            style={[styles.line, styles.link]}
        >
            {line(t('day.addBirthTime'))}
            <Icon name="chevron-right" size={14} />
        </Tappable>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    link: { marginVertical: -space.sm },
    text: { flexShrink: 1 },
});
