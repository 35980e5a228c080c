import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Preferences } from '../features/records';
import { getQueuedPreferences } from '../services/sync/outbox';
import { resolvePreferences, type ResolvedPreferences } from '../store/resolvePreferences';
import { useAccountState, useDataController, useOutboxState } from './useDataStores';
import { useServices } from './useServices';

type EditablePreferences = ResolvedPreferences & {
  updatePreferences: (changes: Partial<Preferences>) => void;
};

/** Works while signed out; a change made then is saved to the next account that signs in. */
export function usePreferences(): EditablePreferences {
  const { session, updatePreferences } = useDataController();
  const { getDeviceLanguageTags } = useServices();
  const deviceLanguageTags = useMemo(() => getDeviceLanguageTags(), [getDeviceLanguageTags]);
  const devicePreferences = useStore(session, state => state.devicePreferences);
  const queuedPreferences = useOutboxState(({ entries }) => getQueuedPreferences(entries));
  return useAccountState(
    useShallow(({ user }) => ({
      ...resolvePreferences(deviceLanguageTags, devicePreferences, user, queuedPreferences),
      updatePreferences,
    })),
  );
}
