import { SELF_PROFILE_ID, type Profile } from '../records';
import { foldText } from '../text';

/** The account's own profile is not counted. */
export const MAX_SAVED_PEOPLE = 200;

export function countSavedPeople(profiles: Profile[]): number {
  return profiles.filter(profile => profile.id !== SELF_PROFILE_ID).length;
}

/** Returns the account's own profile first, then the others in the order of compareNames. */
export function sortPeople(
  profiles: Profile[],
  compareNames: (first: string, second: string) => number,
): Profile[] {
  const getRank = (profile: Profile): number => (profile.id === SELF_PROFILE_ID ? 0 : 1);
  return [...profiles].sort(
    (first, second) => getRank(first) - getRank(second) || compareNames(first.name, second.name),
  );
}

/** Returns the profiles whose name and place together contain every word of query. */
export function searchPeople(profiles: Profile[], query: string): Profile[] {
  const words = foldText(query).split(' ');
  return profiles.filter(profile => {
    const foldedText = foldText(`${profile.name} ${profile.placeName}`);
    return words.every(word => foldedText.includes(word));
  });
}
