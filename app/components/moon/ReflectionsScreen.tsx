import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { NotLoaded } from '@/components/feedback/NotLoaded';
import { StackBar } from '@/components/navigation/StackBar';
import { Card, FixedScreen, Message, Text, useContentStyle } from '@/components/ui';
import { useDiary } from '@/contexts/DiaryContext';
import { useGoBack } from '@/hooks/useGoBack';
import { useObservable } from '@/hooks/useObservable';
import { newestFirst } from '@/services/moon/reflections';
import { LunationLine } from './LunationLine';

export function ReflectionsScreen() {
    const { t } = useTranslation();
    const { status, all } = useObservable(useDiary().reflections);
    const contentStyle = useContentStyle();
    const goBack = useGoBack();

    const emptyState =
        status === 'ready' ? (
            <Message
                icon="book-open"
                text={t('moon.noneYet')}
                action={{ label: t('moon.writeFirst'), onPress: goBack }}
            />
        ) : (
            <NotLoaded status={status} />
        );

    return (
        <FixedScreen header={<StackBar title={t('moon.past')} />}>
            <FlatList
                data={newestFirst(all())}
                contentContainerStyle={contentStyle}
                ListEmptyComponent={emptyState}
                renderItem={({ item }) => (
                    <Card onPress={() => router.push(`/moon/${item.id}`)}>
                        <LunationLine lunation={{ ...item, moment: new Date(item.moment) }} />
                        <Text numberOfLines={3}>{item.text}</Text>
                    </Card>
                )}
            />
        </FixedScreen>
    );
}
