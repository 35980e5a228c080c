import type { ReadingData } from '../records';
import { splitName } from './nameInput';
import type { Name, NameAnalysis } from './types';

/** A reading stores only the input and the user's choices. The analysis is derived from them. */
export function createNameReading(
  { surname, givenName, countedForms = '' }: Name,
  createdAt: number,
): ReadingData {
  return {
    kind: 'name',
    input: surname + givenName,
    status: 'done',
    text: null,
    createdAt,
    surnameLength: [...surname].length,
    countedForms,
  };
}

export function getReadingName({ input, surnameLength, countedForms }: ReadingData): Name {
  return { ...splitName(input, surnameLength), countedForms };
}

/** Returns the countedForms of analysis with form at characterIndex. */
export function replaceCountedForm(
  analysis: NameAnalysis,
  characterIndex: number,
  form: string,
): string {
  return analysis.characters
    .map((character, index) => (index === characterIndex ? form : character.traditional))
    .join('');
}
