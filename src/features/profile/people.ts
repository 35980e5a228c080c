import { SELF_PROFILE_ID, type Profile } from '../records';
import { foldText } from '../text';

/** The account's own profile is not counted. */
export const MAX_SAVED_PEOPLE = 200;

export function countSavedPeople(profiles: Profile[]): number {
  return profiles.filter(profile => profile.id !== SELF_PROFILE_ID).length;
}

/**
 * Returns the profiles whose name or place contains every word of query: the account's own profile
 * first, then the others in the order of compareNames.
 */
export function searchPeople(
  profiles: Profile[],
  query: string,
  compareNames: (first: string, second: string) => number,
): Profile[] {
  const words = foldText(query).split(' ');
  const getRank = (profile: Profile): number => (profile.id === SELF_PROFILE_ID ? 0 : 1);
  return profiles
    .filter(profile => {
      const foldedText = foldText(`${profile.name} ${profile.placeName}`);
      return words.every(word => foldedText.includes(word));
    })
    .sort(
      (first, second) => getRank(first) - getRank(second) || compareNames(first.name, second.name),
    );
}
