import { HELPLINE_DIRECTORY, HELPLINES, type Harm } from '@phaseleaf/contract';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { Card, Row, Text } from '@/components/ui';
import { useShowNotice } from '@/contexts/NoticeContext';
import { useAnnounce } from '@/hooks/useAnnounce';

type Props = { harm: Harm };

/** Stands in place of a date, and needs no connection. */
export function SupportCard({ harm }: Props) {
    const { t } = useTranslation();
    const showNotice = useShowNotice();
    const text = t(`ask.support.${harm}.text`);
    useAnnounce(text);

    // Not logged, since a shared log must not tell that its owner tried to reach a helpline.
    function open(url: string) {
        Linking.openURL(url).catch(() => showNotice(t('ask.support.notOpened')));
    }

    return (
        <Card>
            <Text role="heading" variant="heading">
                {t(`ask.support.${harm}.title`)}
            </Text>
            <Text>{text}</Text>
            <Text variant="strong">{t('ask.support.emergency')}</Text>
            <View>
                {HELPLINES.map(({ number, where }) => (
                    <Row
                        key={number}
                        icon="phone"
                        title={t('ask.support.call', { number })}
                        detail={t('ask.support.where', { where })}
                        onPress={() => open(`tel:${number.replaceAll(' ', '')}`)}
                    />
                ))}
                <Row
                    icon="globe"
                    title={HELPLINE_DIRECTORY}
                    detail={t('ask.support.elsewhere')}
                    onPress={() => open(`https://${HELPLINE_DIRECTORY}`)}
                />
            </View>
            <Text variant="small" color="muted">
                {t('ask.support.misread')}
            </Text>
        </Card>
    );
}
