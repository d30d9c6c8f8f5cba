import { addDays } from '@phaseleaf/astro';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Masthead } from '@/components/navigation/Masthead';
import { Button, FixedScreen } from '@/components/ui';
import { useClock } from '@/contexts/ClockContext';
import { useShowDay, useShownDate } from '@/contexts/ShownDayContext';
import { canTurn } from '@/services/pad/padDates';
import { Pad } from './Pad';

/** In less width than this, at the usual text size, the Today button takes the name's place. */
const FULL_MASTHEAD_WIDTH = 370;

export function TodayScreen() {
    const { t } = useTranslation();
    const { today } = useClock();
    const shownDate = useShownDate();
    const show = useShowDay();
    const { width, fontScale } = useWindowDimensions();
    const isAway = shownDate !== today;

    const header = (
        <Masthead hidesName={isAway && width / fontScale < FULL_MASTHEAD_WIDTH}>
            {isAway && (
                <Button
                    variant="soft"
                    color="gold"
                    label={t('pad.today')}
                    spokenLabel={t('pad.backToToday')}
                    onPress={() => show(today)}
                />
            )}
            <Button
                variant="round"
                icon="chevron-left"
                label={t('pad.previous')}
                disabled={!canTurn(shownDate, -1, today)}
                onPress={() => show(addDays(shownDate, -1))}
            />
            <Button
                variant="round"
                icon="chevron-right"
                label={t('pad.next')}
                disabled={!canTurn(shownDate, 1, today)}
                onPress={() => show(addDays(shownDate, 1))}
            />
        </Masthead>
    );

    return (
        <FixedScreen header={header}>
            <Pad />
        </FixedScreen>
    );
}
