import { firstOfMonth } from '@phaseleaf/astro';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { NotLoaded } from '@/components/feedback/NotLoaded';
import { StackBar } from '@/components/navigation/StackBar';
import { FixedScreen, Message, Text, useContentStyle } from '@/components/ui';
import { useClock } from '@/contexts/ClockContext';
import { useJournal } from '@/hooks/useJournal';
import { useOpenDay } from '@/hooks/useOpenDay';
import {
    browseJournal,
    isEntry,
    searchJournal,
    type JournalItem,
} from '@/services/journal/journal';
import { wordsOf } from '@/services/journal/matching';
import { space } from '@/theme';
import { EntryCard } from './EntryCard';
import { ReflectionCard } from './ReflectionCard';
import { SearchField } from './SearchField';

export function JournalScreen() {
    const { t } = useTranslation();
    const { journal, isIncomplete } = useJournal();
    const [query, setQuery] = useState('');
    // The field answers each key at once, and the list follows.
    const listedQuery = useDeferredValue(query);

    return (
        <FixedScreen header={<StackBar title={t('journal.title')} />}>
            <SearchField value={query} onChange={setQuery} />
            {journal ? (
                <JournalList journal={journal} query={listedQuery} isIncomplete={isIncomplete} />
            ) : (
                <NotLoaded status="loading" />
            )}
        </FixedScreen>
    );
}

type ListProps = { journal: JournalItem[]; query: string; isIncomplete: boolean };

function JournalList({ journal, query, isIncomplete }: ListProps) {
    const { today, format } = useClock();
    const contentStyle = useContentStyle();
    const words = wordsOf(query);
    const isSearch = words.length > 0;
    const items = isSearch ? searchJournal(journal, words, today) : browseJournal(journal, today);

    const opensMonth = (index: number) =>
        index === 0 || firstOfMonth(items[index].date) !== firstOfMonth(items[index - 1].date);

    return (
        <FlatList
            // Each search starts at the top.
            key={words.join(' ')}
            data={items}
            keyExtractor={({ written }) => written.id}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[contentStyle, styles.list]}
            ListHeaderComponent={isIncomplete ? <NotLoaded status="failed" /> : null}
            ListEmptyComponent={isIncomplete ? null : <NothingListed isSearch={isSearch} />}
            renderItem={({ item: { written, date }, index }) => (
                <View>
                    {opensMonth(index) && (
                        <Text role="heading" variant="label" color="muted" style={styles.month}>
                            {format.month(date)}
                        </Text>
                    )}
                    {isEntry(written) ? (
                        <EntryCard entry={written} date={date} words={words} />
                    ) : (
                        <ReflectionCard reflection={written} date={date} words={words} />
                    )}
                </View>
            )}
        />
    );
}

function NothingListed({ isSearch }: { isSearch: boolean }) {
    const { t } = useTranslation();
    const { today } = useClock();
    const openDay = useOpenDay();

    if (isSearch) {
        // At the top, where the keyboard does not cover it.
        return (
            <View>
                <Message icon="search" text={t('journal.noMatch')} />
            </View>
        );
    }
    return (
        <Message
            icon="book-open"
            text={t('journal.empty')}
            action={{ label: t('common.toToday'), onPress: () => openDay(today) }}
        />
    );
}

const styles = StyleSheet.create({
    list: { gap: space.sm },
    month: { paddingVertical: space.sm },
});
