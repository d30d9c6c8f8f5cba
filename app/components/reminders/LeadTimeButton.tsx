import { useTranslation } from 'react-i18next';
import { SelectButton } from '@/components/forms/SelectButton';
import { useClock } from '@/contexts/ClockContext';
import { useReminderPermission } from '@/contexts/ReminderPermissionContext';
import type { LeadTime } from '@/services/entries/entry';
import { leadTimesFor, MORNING } from '@/services/reminders/leadTime';

type Props = {
    title: string;
    isTimed: boolean;
    chosen: LeadTime;
    onChoose: (leadTime: LeadTime) => void;
};

/** The first reminder that is chosen asks for permission. */
export function LeadTimeButton({ title, isTimed, chosen, onChoose }: Props) {
    const { t } = useTranslation();
    const { format } = useClock();
    const { request } = useReminderPermission();

    function labelOf(leadTime: LeadTime): string {
        if (isTimed || leadTime === 'never') return t(`reminders.leadTime.${leadTime}`);
        const day = leadTime === 'dayBefore' ? 'morningBefore' : 'sameMorning';
        return t(`reminders.leadTime.${day}`, { time: format.time(MORNING) });
    }

    function choose(leadTime: LeadTime) {
        onChoose(leadTime);
        if (leadTime !== 'never') request();
    }

    return (
        <SelectButton
            title={title}
            values={leadTimesFor(isTimed)}
            labelOf={labelOf}
            chosen={chosen}
            onChoose={choose}
        />
    );
}
