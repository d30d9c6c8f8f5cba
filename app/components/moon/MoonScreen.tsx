import type { Lunation } from '@phaseleaf/astro';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { NotLoaded } from '@/components/feedback/NotLoaded';
import { StackBar } from '@/components/navigation/StackBar';
import { MoonReminderSwitch } from '@/components/reminders/MoonReminderSwitch';
import { Button, Card, Screen } from '@/components/ui';
import { useDiary } from '@/contexts/DiaryContext';
import { useObservable } from '@/hooks/useObservable';
import { pieceFor } from '@/services/moon/dayTexts';
import { ComingPhases } from './ComingPhases';
import { NewMoonEcho } from './NewMoonEcho';
import { PieceText } from './PieceText';
import { Questions } from './Questions';
import { ReflectionField } from './ReflectionField';

type Props = { lunation: Lunation; seenFrom?: string };

export function MoonScreen({ lunation, seenFrom }: Props) {
    const { t } = useTranslation();
    const { status, byId } = useObservable(useDiary().reflections);
    const pastButton = (
        <Button
            variant="soft"
            icon="book-open"
            label={t('moon.past')}
            onPress={() => router.navigate('/reflections')}
        />
    );

    return (
        <Screen header={<StackBar action={pastButton} />}>
            <PieceText lunation={lunation} />
            <Questions questions={(byId(lunation.id) ?? pieceFor(lunation)).questions} />
            {status === 'ready' ? (
                <ReflectionField lunation={lunation} />
            ) : (
                <NotLoaded status={status} />
            )}
            {lunation.kind === 'full' && <NewMoonEcho fullMoon={lunation} />}
            <ComingPhases lunation={lunation} seenFrom={seenFrom} />
            <Card variant="rows">
                <MoonReminderSwitch />
            </Card>
        </Screen>
    );
}
