import { localDate } from '@phaseleaf/astro';
import { activePlan } from '@phaseleaf/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Card, Row } from '@/components/ui';
import { useClock, useNow } from '@/contexts/ClockContext';
import { useFullProfile } from '@/contexts/ProfileContext';
import { useProfileRefresh } from '@/hooks/useProfileRefresh';

export function AccountCard() {
    const { t } = useTranslation();
    const { format, zone } = useClock();
    const { email, entitlement, birthDate, birthTime, birthPlace } = useFullProfile();
    const plan = activePlan(entitlement, useNow());

    useProfileRefresh();

    const planLine =
        plan === 'none' || entitlement.expiresAt === null
            ? t('settings.freePlan')
            : t('settings.paidPlan', {
                  name: t(`products.${plan}.name`),
                  date: format.fullDate(localDate(new Date(entitlement.expiresAt), zone)),
              });
    const birthLine = [
        format.fullDate(birthDate),
        birthTime && format.time(birthTime),
        birthPlace.name,
    ];

    return (
        <Card variant="rows">
            <Row icon="user" title={t('settings.account')} detail={email} />
            <Row
                icon="star"
                title={t('settings.plan')}
                detail={planLine}
                onPress={() => router.navigate('/paywall')}
            />
            <Row
                icon="sunrise"
                title={t('birth.title')}
                detail={birthLine.filter(Boolean).join(' · ')}
                onPress={() => router.navigate('/birth')}
            />
        </Card>
    );
}
