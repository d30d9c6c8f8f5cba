import { askRequestSchema, harmIn, type Harm } from '@phaseleaf/contract';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ActionTrouble } from '@/components/feedback/ServerTrouble';
import { Button, Chips, Field, Section, Text } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useClock } from '@/contexts/ClockContext';
import { useDictation } from '@/hooks/useDictation';
import { useTask } from '@/hooks/useTask';
import { space } from '@/theme';
import { BestDay, type Asked } from './BestDay';
import { SupportCard } from './SupportCard';

const WINDOWS = [7, 30, 90];

export function AskForm() {
    const { t } = useTranslation();
    const { api } = useAccount();
    const { zone } = useClock();
    const [text, setText] = useState('');
    const [windowDays, setWindowDays] = useState(90);
    const [problem, setProblem] = useState<string>();
    const [asked, setAsked] = useState<Asked>();
    const [harm, setHarm] = useState<Harm | null>(null);

    const asking = useTask(async (question: string) => {
        const harmMeant = harmIn(question);
        setHarm(harmMeant);
        setAsked(undefined);
        setProblem(undefined);
        if (harmMeant) return Keyboard.dismiss();

        const request = askRequestSchema.safeParse({ text: question, windowDays, zone });
        if (!request.success) return setProblem(request.error.issues[0].message);
        Keyboard.dismiss();
        const answer = await api.ask(request.data);
        setAsked({ entryId: randomUUID(), question: request.data.text, answer });
    });

    const dictation = useDictation((transcript) => {
        setText(transcript);
        asking.run(transcript);
    });

    const ask = () => asking.run(text);
    const isListening = dictation.status === 'listening';

    return (
        <>
            <Field
                label={t('ask.field')}
                placeholder={t('ask.placeholder')}
                returnKeyType="search"
                value={text}
                onChangeText={setText}
                onSubmitEditing={ask}
                error={problem}
            />
            <Section title={t('ask.within')}>
                <Chips
                    options={WINDOWS.map((days) => ({
                        value: days,
                        label: t('ask.days', { count: days }),
                    }))}
                    chosen={windowDays}
                    onChoose={setWindowDays}
                />
            </Section>
            <View style={styles.buttons}>
                <View style={styles.main}>
                    <Button
                        variant={asked ? 'soft' : 'gold'}
                        label={t('ask.send')}
                        busy={asking.busy}
                        onPress={ask}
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
            {dictation.status === 'heardNothing' && !asked && (
                <Text color="muted">{t('ask.heardNothing')}</Text>
            )}
            <ActionTrouble error={asking.error} onRetry={ask} />
            {harm && <SupportCard harm={harm} />}
            {asked && <BestDay key={asked.entryId} {...asked} />}
        </>
    );
}

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    main: { flex: 1 },
});
