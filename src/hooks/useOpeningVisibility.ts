import { useCallback, useEffect, useState } from 'react';

import { isOpeningDue } from '../features/fortune';
import { getLocalDate } from '../services/device';
import { usePreferences } from './usePreferences';
import { useServices } from './useServices';
import { useSession } from './useSession';

type OpeningVisibility = { isVisible: boolean; dismiss: () => void };

/** Returns the local date of the cold start or of the latest return to the foreground. */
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
  const { uid } = useSession();
  const { openingHiddenUntil } = usePreferences();
  const activationDate = useActivationDate();
  const activationKey = `${uid}/${activationDate}`;
  const [dismissedKey, setDismissedKey] = useState<string | null>(null);
  const dismiss = useCallback(() => setDismissedKey(activationKey), [activationKey]);

  const isVisible = dismissedKey !== activationKey;
  // Hidden counts as dismissed, so that clearing openingHiddenUntil in Settings does not navigate.
  if (isVisible && !isOpeningDue(activationDate, openingHiddenUntil)) {
    setDismissedKey(activationKey);
  }
  return { isVisible, dismiss };
}
