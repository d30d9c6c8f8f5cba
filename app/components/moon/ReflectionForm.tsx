import type { Lunation } from '@phaseleaf/astro';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ErrorText, Icon, Text } from '@/components/ui';
import { useReflection, type SaveStatus } from '@/hooks/useReflection';
import { LINE_LIMIT, REFLECTION_LIMIT } from '@/services/moon/reflections';
import { space } from '@/theme';
import { CountedField } from './CountedField';

type Props = { lunation: Lunation };

export function ReflectionForm({ lunation }: Props) {
    const { t } = useTranslation();
    const { text, line, edit, status } = useReflection(lunation);

    return (
        <>
            <CountedField
                multiline
                label={t('moon.reflection')}
                placeholder={t('moon.placeholder')}
                limit={REFLECTION_LIMIT}
                value={text}
                onChange={(typed) => edit({ text: typed })}
                footnote={<StatusLine status={status} />}
            />
            {lunation.kind === 'new' && (
                <CountedField
                    wraps
                    label={t('moon.line')}
                    placeholder={t('moon.linePlaceholder')}
                    limit={LINE_LIMIT}
                    value={line}
                    onChange={(typed) => edit({ line: typed.replace(/[\r\n]+/g, ' ') })}
                    footnote={
                        <Text variant="small" color="muted">
                            {t('moon.lineHint')}
                        </Text>
                    }
                />
            )}
        </>
    );
}

function StatusLine({ status }: { status: SaveStatus }) {
    const { t } = useTranslation();

    if (status === 'failed') return <ErrorText>{t('moon.status.failed')}</ErrorText>;
    return (
        <View style={styles.status}>
            {status === 'saved' && <Icon name="check" size={14} />}
            <Text variant="small" color="muted" style={styles.statusText}>
                {t(`moon.status.${status}`)}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    status: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
    statusText: { flexShrink: 1 },
});
