// Each hook selects a plain value, so that saving a reflection draws only the sheets that it changes.
import { useDiary } from '@/contexts/DiaryContext';
import { carriedFrom, type FeaturedMoon } from '@/services/moon/featuredMoon';
import { firstWords } from '@/services/moon/firstWords';
import { useSelector } from './useSelector';

/** Empty on a day that carries no line. */
export function useCarriedLine(featured: FeaturedMoon): string {
    const id = carriedFrom(featured);

    return useSelector(useDiary().reflections, ({ byId }) => (id && byId(id)?.line) ?? '');
}

/** False until the reflections have been read, so that an answered moon is never called missed. */
export function useMissedYesterday({ lunation, when }: FeaturedMoon): boolean {
    return useSelector(
        useDiary().reflections,
        ({ status, byId }) => when === 'yesterday' && status === 'ready' && !byId(lunation.id),
    );
}

/** Null if the moon is unanswered, and empty if its answer is only a line to carry. */
export function useFirstWords({ lunation }: FeaturedMoon): string | null {
    return useSelector(useDiary().reflections, ({ byId }) => {
        const reflection = byId(lunation.id);
        return reflection ? firstWords(reflection.text) : null;
    });
}
