import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { AWARD_POINTS } from '../../features/points';
import { usePoints } from '../../hooks/usePoints';
import { useServices } from '../../hooks/useServices';
import { Button } from '../atoms/Button';

export function CheckInButton(): ReactElement {
  const { t } = useTranslation('points');
  const { triggerHaptic } = useServices();
  const { hasCheckedInToday, checkIn } = usePoints();

  function submitCheckIn(): void {
    checkIn();
    triggerHaptic('success');
    AccessibilityInfo.announceForAccessibility(t('checkIn.done'));
  }

  return (
    <Button
      variant={hasCheckedInToday ? 'secondary' : 'gold'}
      icon={hasCheckedInToday ? CalendarCheck : Check}
      label={
        hasCheckedInToday
          ? t('checkIn.done')
          : t('checkIn.action', { points: AWARD_POINTS.checkin })
      }
      isDisabled={hasCheckedInToday}
      onPress={submitCheckIn}
    />
  );
}
