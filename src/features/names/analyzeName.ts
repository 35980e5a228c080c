import { describeCharacter, findSurnameUsage } from './characters';
import { computeGrids } from './grids';
import { splitCharacters } from './nameInput';
import type { Name, NameAnalysis, NameCharacter } from './types';

/** Returns null if characters is empty or has an unknown character. */
function listStrokeCounts(characters: NameCharacter[]): number[] | null {
  const counts = characters.map(character => character.strokeCount);
  return counts.length > 0 && counts.every(count => count !== null) ? counts : null;
}

export function analyzeName({ surname, givenName, countedForms = '' }: Name): NameAnalysis {
  const selectedForms = [...countedForms];
  const surnameCharacters = splitCharacters(surname).map((typed, index, typedSurname) =>
    describeCharacter(typed, selectedForms[index], findSurnameUsage(typedSurname, index)),
  );
  const surnameLength = surnameCharacters.length;
  const givenCharacters = splitCharacters(givenName).map((typed, index) =>
    describeCharacter(typed, selectedForms[surnameLength + index]),
  );
  const surnameCounts = listStrokeCounts(surnameCharacters);
  const givenCounts = listStrokeCounts(givenCharacters);
  const characters = [...surnameCharacters, ...givenCharacters];
  return {
    fullName: characters.map(character => character.typed).join(''),
    characters,
    surnameLength,
    grids: surnameCounts && givenCounts && computeGrids(surnameCounts, givenCounts),
  };
}
