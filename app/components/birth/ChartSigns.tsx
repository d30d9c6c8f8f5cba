import { castChart, signAt } from '@phaseleaf/astro';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SignMark } from '@/components/sky/SignMark';
import { Card, Section, Text } from '@/components/ui';
import { useFullProfile } from '@/contexts/ProfileContext';

export function ChartSigns() {
    const { t } = useTranslation();
    const { longitudes, risingSign } = castChart(useFullProfile());
    const placements = [
        { name: t('birth.sun'), sign: signAt(longitudes.Sun) },
        { name: t('birth.moon'), sign: signAt(longitudes.Moon) },
        ...(risingSign ? [{ name: t('birth.rising'), sign: risingSign }] : []),
    ];

    return (
        <Section title={t('birth.chart')}>
            <Card style={styles.signs}>
                {placements.map(({ name, sign }) => (
                    <View key={name} accessible aria-label={`${name}: ${sign}`} style={styles.sign}>
                        <SignMark sign={sign} size={32} />
                        <Text variant="strong">{sign}</Text>
                        <Text variant="small" color="muted">
                            {name}
                        </Text>
                    </View>
                ))}
            </Card>
            {!risingSign && (
                <Text variant="small" color="muted">
                    {t('birth.noonChart')}
                </Text>
            )}
        </Section>
    );
}

const styles = StyleSheet.create({
    signs: { flexDirection: 'row', flexWrap: 'wrap' },
    sign: { flexGrow: 1, alignItems: 'center' },
});
