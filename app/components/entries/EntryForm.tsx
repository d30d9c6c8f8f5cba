import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StackBar } from '@/components/navigation/StackBar';
import { Button, Chips, ErrorText, Screen } from '@/components/ui';
import { useDraftProblems } from '@/hooks/useDraftProblems';
import { useEntryForm } from '@/hooks/useEntryForm';
import { BODY_LIMIT, TITLE_LIMIT } from '@/services/entries/checkDraft';
import type { Draft } from '@/services/entries/draft';
import { entryTypeSchema } from '@/services/entries/entry';
import { space } from '@/theme';
import { KeptWordsList } from './KeptWordsList';
import { LimitedField } from './LimitedField';
import { ScheduleFields } from './ScheduleFields';
import { ScopeDialog } from './ScopeDialog';

type Props = { initial: Draft };

export function EntryForm({ initial }: Props) {
    const { t } = useTranslation();
    const { draft, edit, isCopyRefused, question, saving, deleting } = useEntryForm(initial);
    const { problems, passesCheck, scrollRef, measure } = useDraftProblems(draft);
    const isNew = initial.original === null;

    function save() {
        if (passesCheck()) saving.run();
    }

    function storageFailure() {
        if (saving.error !== null) return t('editor.saveFailed');
        if (deleting.error !== null) return t('common.changeNotSaved');
        if (isCopyRefused) return t('editor.draftRefused');
    }

    const failure = storageFailure();
    const header = (
        <>
            <StackBar
                leave="close"
                title={isNew ? t('editor.new') : t('editor.edit')}
                action={<Button label={t('common.save')} onPress={save} />}
            />
            {failure && (
                <View style={styles.failure}>
                    <ErrorText>{failure}</ErrorText>
                </View>
            )}
        </>
    );

    return (
        <Screen header={header} scrollRef={scrollRef}>
            <Chips
                options={entryTypeSchema.options.map((value) => ({
                    value,
                    label: t(`editor.${value}`),
                }))}
                chosen={draft.type}
                onChoose={(type) => edit({ ...draft, type })}
            />
            <LimitedField
                label={t('editor.title')}
                autoFocus={isNew}
                returnKeyType="done"
                placeholder={draft.type === 'note' ? t('editor.optional') : undefined}
                value={draft.title}
                onChangeText={(title) => edit({ ...draft, title })}
                limit={TITLE_LIMIT}
                problem={problems.title}
                onLayout={(event) => measure('title', event)}
            />
            <ScheduleFields
                draft={draft}
                onChange={edit}
                problem={problems.timing}
                onLayout={(event) => measure('timing', event)}
            />
            <LimitedField
                multiline
                label={t('editor.body')}
                value={draft.body}
                onChangeText={(body) => edit({ ...draft, body })}
                limit={BODY_LIMIT}
                problem={problems.body}
                onLayout={(event) => measure('body', event)}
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
            {question && <ScopeDialog {...question} />}
        </Screen>
    );
}

const styles = StyleSheet.create({
    failure: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
