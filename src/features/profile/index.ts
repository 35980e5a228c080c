export type { BirthClock } from './birthClock';
export { createDateDraft, findRepeatedMonth, MIN_BIRTH_DATE, type DateDraft } from './birthDate';
export { formatCoordinates } from './coordinates';
export { countSavedPeople, MAX_SAVED_PEOPLE, searchPeople, sortPeople } from './people';
export {
  createProfileDraft,
  switchCalendar,
  updateProfileDraft,
  type ProfileDraft,
} from './profileDraft';
export {
  validateProfileDraft,
  type ProfileErrors,
  type ProfileValidation,
} from './validateProfileDraft';
