import { useTranslation } from 'react-i18next';
import { SwitchRow } from '@/components/ui';
import { useDiary } from '@/contexts/DiaryContext';
import { usePreference } from '@/hooks/usePreference';

export function OtherEventsSwitch() {
    const { t } = useTranslation();
    const { calendarSync } = useDiary();
    const [isOn, setOn] = usePreference('showPhoneEvents');

    return (
        <SwitchRow
            icon="layers"
            title={t('calendar.settings.showPhoneEvents')}
            detail={t('calendar.settings.showPhoneEventsDetail')}
            value={isOn}
            onChange={(value) => setOn(value).then(calendarSync.syncAll)}
        />
    );
}
