import { adjacentLunationId, type Lunation } from '@phaseleaf/astro';
import { NotLoaded } from '@/components/feedback/NotLoaded';
import { Screen } from '@/components/ui';
import { useDiary } from '@/contexts/DiaryContext';
import { useObservable } from '@/hooks/useObservable';
import { pieceFor } from '@/services/moon/dayTexts';
import { CarriedCard } from './CarriedCard';
import { ComingPhases } from './ComingPhases';
import { EclipseCard } from './EclipseCard';
import { MoonBar } from './MoonBar';
import { PieceText } from './PieceText';
import { PlaceSection } from './PlaceSection';
import { Questions } from './Questions';
import { ReflectionForm } from './ReflectionForm';
import { ReminderOffer } from './ReminderOffer';

type Props = { lunation: Lunation };

export function MoonScreen({ lunation }: Props) {
    const { status, byId } = useObservable(useDiary().reflections);
    const reflection = byId(lunation.id);
    const atNewMoon = lunation.kind === 'full' && byId(adjacentLunationId(lunation, -1));

    return (
        <Screen header={<MoonBar lunation={lunation} />}>
            <PieceText lunation={lunation} />
            {atNewMoon && <CarriedCard newMoon={atNewMoon} />}
            <Questions questions={(reflection ?? pieceFor(lunation)).questions} />
            {status === 'ready' ? (
                <ReflectionForm lunation={lunation} />
            ) : (
                <NotLoaded status={status} />
            )}
            {reflection && <ReminderOffer />}
            <EclipseCard lunation={lunation} />
            <ComingPhases lunation={lunation} />
            <PlaceSection />
        </Screen>
    );
}
