import { characterCount } from '@phaseleaf/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StackBar } from '@/components/navigation/StackBar';
import { Button, Chips, ErrorText, Field, Screen } from '@/components/ui';
import { useEntryForm } from '@/hooks/useEntryForm';
import { BODY_LIMIT, TITLE_LIMIT } from '@/services/entries/checkDraft';
import type { Draft } from '@/services/entries/draft';
import { space } from '@/theme';
import { CalendarHint } from '../calendar/CalendarHint';
import { KeptWordsList } from './KeptWordsList';
import { TimingFields } from './TimingFields';

type Props = { initial: Draft };

export function EntryForm({ initial }: Props) {
    const { t } = useTranslation();
    const { draft, edit, problems, saving, deleting } = useEntryForm(initial);
    const isNew = initial.original === null;

    function errorFor(field: 'title' | 'body', limit: number) {
        const problem = problems[field];
        return (
            problem && t(`editor.problem.${problem}`, { limit, used: characterCount(draft[field]) })
        );
    }

    const header = (
        <>
            <StackBar
                leave="close"
                title={isNew ? t('editor.new') : t('editor.edit')}
                action={<Button label={t('common.save')} onPress={saving.run} />}
            />
            {saving.error !== null && (
                <View style={styles.failure}>
                    <ErrorText>{t('editor.saveFailed')}</ErrorText>
                </View>
            )}
        </>
    );

    return (
        <Screen header={header}>
            <Chips
                options={[
                    { value: 'todo', label: t('editor.todo') },
                    { value: 'note', label: t('editor.note') },
                    { value: 'appointment', label: t('editor.appointment') },
                ]}
                chosen={draft.type}
                onChoose={(type) => edit({ ...draft, type })}
            />
            <Field
                label={t('editor.title')}
                autoFocus={isNew}
                returnKeyType="done"
                value={draft.title}
                onChangeText={(title) => edit({ ...draft, title })}
                error={errorFor('title', TITLE_LIMIT)}
            />
            <View style={styles.timing}>
                <TimingFields draft={draft} problem={problems.timing} onChange={edit} />
                {draft.type === 'appointment' && <CalendarHint entryId={draft.id} />}
            </View>
            <Field
                multiline
                label={t('editor.body')}
                value={draft.body}
                onChangeText={(body) => edit({ ...draft, body })}
                error={errorFor('body', BODY_LIMIT)}
            />
            <KeptWordsList
                entryId={draft.id}
                shown={draft}
                onUse={(words) => edit({ ...draft, ...words })}
            />
            {!isNew && (
                <Button
                    variant="plain"
                    color="error"
                    icon="trash-2"
                    label={t('editor.deleteEntry')}
                    onPress={deleting.run}
                />
            )}
            {deleting.error !== null && <ErrorText>{t('common.changeNotSaved')}</ErrorText>}
        </Screen>
    );
}

const styles = StyleSheet.create({
    failure: { paddingHorizontal: space.lg, paddingBottom: space.sm },
    timing: { gap: space.sm },
});
