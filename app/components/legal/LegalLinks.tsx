import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui';
import { PRIVACY, TERMS } from '@/content/articles';
import { space } from '@/theme';

export function LegalLinks() {
    return (
        <View style={styles.links}>
            <Button variant="plain" label={TERMS.title} onPress={() => router.navigate('/terms')} />
            <Button
                variant="plain"
                label={PRIVACY.title}
                onPress={() => router.navigate('/privacy')}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    links: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'center',
        columnGap: space.lg,
    },
});
