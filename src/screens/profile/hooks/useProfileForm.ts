import { useMemo, useState } from 'react';
import {
  createProfileDraft,
  updateProfileDraft,
  validateProfileDraft,
  type ProfileDraft,
  type ProfileErrors,
  type ProfileValidation,
} from '../../../features/profile';
import type { ProfileData } from '../../../features/records';
import { useToday } from '../../../hooks/useToday';

type Options = { initialProfile?: ProfileData; isSelf: boolean };

export type ProfileFormState = {
  draft: ProfileDraft;
  validation: ProfileValidation;
  /** Empty until the first attempt to save. */
  visibleErrors: ProfileErrors;
  isChanged: boolean;
  updateDraft: (changes: Partial<ProfileDraft>) => void;
  showErrors: () => void;
};

/** Reads initialProfile once, so a change pulled from another device never replaces typed values. */
export function useProfileForm({ initialProfile, isSelf }: Options): ProfileFormState {
  const today = useToday();
  const [initialDraft] = useState(() => createProfileDraft(initialProfile));
  const [draft, setDraft] = useState(initialDraft);
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  const validation = useMemo(
    () => validateProfileDraft(draft, { today, isSelf }),
    [draft, today, isSelf],
  );
  return {
    draft,
    validation,
    visibleErrors: areErrorsVisible ? validation.errors : {},
    isChanged: JSON.stringify(draft) !== JSON.stringify(initialDraft),
    updateDraft: changes => setDraft(current => updateProfileDraft(current, changes)),
    showErrors: () => setAreErrorsVisible(true),
  };
}
