import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StepHead } from '@/components/forms/StepHead';
import { StackBar } from '@/components/navigation/StackBar';
import { Button, ErrorText, Option, Screen, Text } from '@/components/ui';
import { TEST_QUESTIONS } from '@/content/testQuestions';
import { useOutbox } from '@/contexts/ProfileContext';
import { useAnnounceChange } from '@/hooks/useAnnounceChange';
import { useTask } from '@/hooks/useTask';
import { space } from '@/theme';

const UNANSWERED = -1;

export function TestScreen() {
    const { t } = useTranslation();
    const { birthTest, catchUp } = useOutbox();
    const navigation = useNavigation();
    const [index, setIndex] = useState(0);
    const [answers, setAnswers] = useState(TEST_QUESTIONS.map(() => UNANSWERED));
    const { prompt, options } = TEST_QUESTIONS[index];
    const progress = { step: index + 1, of: TEST_QUESTIONS.length };
    const isLast = progress.step === progress.of;

    useAnnounceChange(prompt);

    // Any way back, the system's included, leads to the question before.
    usePreventRemove(index > 0, ({ data: { action } }) => {
        if (action.type === 'GO_BACK' || action.type === 'POP') setIndex(index - 1);
        else navigation.dispatch(action);
    });

    const submitting = useTask(async () => {
        await birthTest.submit(answers);
        catchUp();
        router.replace('/result');
    });

    return (
        <Screen key={index} header={<StackBar title={t('test.progress', progress)} />}>
            <StepHead {...progress} title={prompt} />
            <View role="radiogroup" style={styles.options}>
                {options.map(({ label }, option) => (
                    <Option
                        key={label}
                        isChosen={answers[index] === option}
                        onChoose={() =>
                            setAnswers(answers.map((other, at) => (at === index ? option : other)))
                        }
                    >
                        <Text>{label}</Text>
                    </Option>
                ))}
            </View>
            {submitting.error !== null && <ErrorText>{t('common.changeNotSaved')}</ErrorText>}
            <Button
                label={isLast ? t('test.submit') : t('test.next')}
                disabled={answers[index] === UNANSWERED}
                onPress={isLast ? submitting.run : () => setIndex(index + 1)}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    options: { gap: space.sm },
});
