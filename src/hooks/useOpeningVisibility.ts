import { useCallback, useEffect, useState } from 'react';

import { isOpeningDue } from '../features/fortune';
import { getLocalDate } from '../services/device';
import { usePreferences } from './usePreferences';
import { useServices } from './useServices';

type OpeningVisibility = { isVisible: boolean; dismiss: () => void };

/** Returns the local date of the mount or of the latest return to the foreground. */
function useActivationDate(): string {
  const { appState, clock } = useServices();
  const [activationDate, setActivationDate] = useState(() => getLocalDate(clock));
  useEffect(
    () =>
      appState.subscribe(isForeground => {
        if (isForeground) {
          setActivationDate(getLocalDate(clock));
        }
      }),
    [appState, clock],
  );
  return activationDate;
}

/**
 * Shows the Opening screen at a cold start, at sign-in and at the first foreground of a local day,
 * unless the user has hidden it. Midnight alone does not show it, so it never interrupts a task.
 */
export function useOpeningVisibility(): OpeningVisibility {
  const { openingHiddenUntil } = usePreferences();
  const activationDate = useActivationDate();
  const [dismissedDate, setDismissedDate] = useState<string | null>(null);
  const dismiss = useCallback(() => setDismissedDate(activationDate), [activationDate]);

  const isVisible = dismissedDate !== activationDate;
  // Hidden counts as dismissed, so that clearing openingHiddenUntil in Settings does not navigate.
  if (isVisible && !isOpeningDue(activationDate, openingHiddenUntil)) {
    setDismissedDate(activationDate);
  }
  return { isVisible, dismiss };
}
