import { addDays } from '@phaseleaf/astro';
import { useTranslation } from 'react-i18next';
import { JournalButton } from '@/components/journal/JournalButton';
import { Masthead } from '@/components/navigation/Masthead';
import { Button } from '@/components/ui';
import { useClock } from '@/contexts/ClockContext';
import { usePad, useShownDate } from '@/contexts/PadContext';
import { isOnPad } from '@/services/pad/padDates';

export function PadMasthead() {
    const { t } = useTranslation();
    const { today } = useClock();
    const pad = usePad();
    const shownDate = useShownDate();

    // It counts from the store's day, since two quick taps can come before one render.
    const turn = (days: number) =>
        pad.move({ type: 'button', date: addDays(pad.get().shownDate, days) });

    const backToToday = (
        <Button
            variant="soft"
            color="gold"
            label={t('pad.today')}
            spokenLabel={t('pad.backToToday')}
            maxFontSizeMultiplier={1.3}
            onPress={() => pad.move({ type: 'button', date: today })}
        />
    );

    return (
        <Masthead inPlaceOfName={shownDate === today ? undefined : backToToday}>
            <Button
                variant="round"
                icon="chevron-left"
                label={t('pad.previous')}
                disabled={!isOnPad(addDays(shownDate, -1), today)}
                onPress={() => turn(-1)}
            />
            <Button
                variant="round"
                icon="chevron-right"
                label={t('pad.next')}
                disabled={!isOnPad(addDays(shownDate, 1), today)}
                onPress={() => turn(1)}
            />
            <JournalButton />
        </Masthead>
    );
}
