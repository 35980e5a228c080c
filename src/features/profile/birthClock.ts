import { ASSUMED_BIRTH_TIME } from '../chart';
import { findUtcOffsets, isDstOffset, type UtcOffsetLookup } from '../places';
import { parseUtcOffset } from './parseUtcOffset';
import type { ProfileDraft } from './profileDraft';

/** The clocks of the birth place at the birth. */
export type BirthClock = UtcOffsetLookup & {
  /** Whether the first candidate is a daylight saving offset. */
  isDst: boolean;
  /** The offset in effect; null while the override is invalid or a gap or fold has no answer. */
  utcOffsetMin: number | null;
};

function selectOffset(
  draft: ProfileDraft,
  { kind, candidateOffsetsMin }: UtcOffsetLookup,
): number | null {
  if (draft.offsetOverrideText !== null) {
    return parseUtcOffset(draft.offsetOverrideText);
  }
  return kind === 'unique' ? candidateOffsetsMin[0] : draft.selectedOffsetMin;
}

/** time is null when it is unknown. The user then cannot resolve a gap or fold, so none is reported. */
export function resolveBirthClock(
  draft: ProfileDraft,
  tzName: string,
  date: string,
  time: string | null,
): BirthClock {
  const clockTime = time ?? ASSUMED_BIRTH_TIME;
  const zoneLookup = findUtcOffsets(tzName, date, clockTime);
  const [firstOffsetMin] = zoneLookup.candidateOffsetsMin;
  const lookup: UtcOffsetLookup =
    time === null ? { kind: 'unique', candidateOffsetsMin: [firstOffsetMin] } : zoneLookup;
  return {
    ...lookup,
    isDst: isDstOffset(tzName, date, clockTime, firstOffsetMin),
    utcOffsetMin: selectOffset(draft, lookup),
  };
}
