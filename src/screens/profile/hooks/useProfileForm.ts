import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  createProfileDraft,
  updateProfileDraft,
  validateProfileDraft,
  type ProfileDraft,
  type ProfileErrors,
  type ProfileValidation,
} from '../../../features/profile';
import type { ProfileData } from '../../../features/records';
import { useServices } from '../../../hooks/useServices';
import { useToday } from '../../../hooks/useToday';

type Options = { initialProfile?: ProfileData; isSelf: boolean };

export type ProfileFormState = {
  draft: ProfileDraft;
  validation: ProfileValidation;
  /** Empty until the first attempt to save. */
  errorMessages: Partial<Record<keyof ProfileErrors, string>>;
  isSelf: boolean;
  isChanged: boolean;
  updateDraft: (changes: Partial<ProfileDraft>) => void;
  showErrors: () => void;
};

/** Reads initialProfile once, so a change pulled from another device never replaces typed values. */
export function useProfileForm({ initialProfile, isSelf }: Options): ProfileFormState {
  const { t } = useTranslation('profile');
  const { clock } = useServices();
  const today = useToday();
  const [initialDraft] = useState(() => createProfileDraft(initialProfile));
  const [draft, setDraft] = useState(initialDraft);
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  const validation = useMemo(
    () => validateProfileDraft(draft, { today, nowMs: clock.getNow(), isSelf }),
    [draft, today, clock, isSelf],
  );
  const visibleErrors: ProfileErrors = areErrorsVisible ? validation.errors : {};
  return {
    draft,
    validation,
    errorMessages: Object.fromEntries(
      Object.entries(visibleErrors).map(([field, code]) => [field, code && t(`errors.${code}`)]),
    ),
    isSelf,
    isChanged: JSON.stringify(draft) !== JSON.stringify(initialDraft),
    updateDraft: changes => setDraft(current => updateProfileDraft(current, changes)),
    showErrors: () => setAreErrorsVisible(true),
  };
}
