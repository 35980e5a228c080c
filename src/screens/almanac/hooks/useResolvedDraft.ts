import { useMemo } from 'react';

import { computeChart, createBirthInput } from '../../../features/chart';
import { usePreferences } from '../../../hooks/usePreferences';
import { useRecords } from '../../../hooks/useRecords';
import { createParticipant, type Participant, type SearchDraft } from '../searchDraft';

/** Returns draft with each saved person's current name and animal, and without deleted people. */
export function useResolvedDraft(draft: SearchDraft): SearchDraft {
  const profiles = useRecords('profiles');
  const preferences = usePreferences();
  return useMemo(() => {
    function resolveParticipant(participant: Participant): Participant[] {
      if (participant.name === null) {
        return [participant];
      }
      const profile = profiles.find(({ id }) => id === participant.id);
      return profile
        ? [createParticipant(profile, computeChart(createBirthInput(profile, preferences)))]
        : [];
    }
    return { ...draft, participants: draft.participants.flatMap(resolveParticipant) };
  }, [draft, profiles, preferences]);
}
