import { USUAL_WINDOW } from '@phaseleaf/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Chips, Field, Section, Text } from '@/components/ui';
import { useAsk } from '@/hooks/useAsk';
import { useDictation } from '@/hooks/useDictation';
import { space } from '@/theme';
import { Answer } from './Answer';
import { NoDate } from './NoDate';
import { ReplyMarker } from './ReplyMarker';
import { SupportCard } from './SupportCard';

const WINDOWS = [7, 30, USUAL_WINDOW];

type Props = { scrollTo: (y: number) => void };

export function AskForm({ scrollTo }: Props) {
    const { t } = useTranslation();
    const ask = useAsk();
    const dictation = useDictation(ask.submitSpoken);

    const { answer, harm } = ask;
    const isListening = dictation.status === 'listening';
    const windowApplies = !harm && (answer?.usesWindow ?? true);

    return (
        <>
            <Field
                label={t('ask.field')}
                placeholder={t('ask.placeholder')}
                multiline
                returnKeyType="search"
                submitBehavior="blurAndSubmit"
                value={ask.text}
                onChangeText={ask.setText}
                onSubmitEditing={ask.submit}
                error={ask.problem}
            />
            {windowApplies && (
                <Section title={t('ask.within')}>
                    <Chips
                        options={WINDOWS.map((days) => ({
                            value: days,
                            label: t('ask.days', { count: days }),
                        }))}
                        chosen={ask.windowDays}
                        onChoose={ask.chooseWindow}
                    />
                </Section>
            )}
            <View style={styles.buttons}>
                <View style={styles.main}>
                    <Button
                        variant={answer || harm ? 'soft' : 'gold'}
                        label={t('ask.send')}
                        busy={ask.busy}
                        onPress={ask.submit}
                    />
                </View>
                {dictation.status !== 'unavailable' && (
                    <Button
                        variant="round"
                        icon={isListening ? 'square' : 'mic'}
                        color={isListening ? 'gold' : 'lavender'}
                        label={isListening ? t('ask.stop') : t('ask.speak')}
                        onPress={dictation.toggle}
                    />
                )}
            </View>
            {isListening && <Text color="gold">{t('ask.listening')}</Text>}
            {dictation.status === 'heardNothing' && !answer && (
                <Text color="muted">{t('ask.heardNothing')}</Text>
            )}
            {(harm || answer || ask.error) && <ReplyMarker key={harm} scrollTo={scrollTo} />}
            {harm && <SupportCard harm={harm} />}
            <NoDate error={ask.error} onChooseTopic={ask.chooseTopic} onRetry={ask.submit} />
            {answer && (
                <Answer question={ask.text} answer={answer} onChooseTopic={ask.chooseTopic} />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    main: { flex: 1 },
});
