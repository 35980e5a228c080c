import type { CollectionName, RecordData } from './types';

/** The ID of the account's own profile. Every other profile is a saved person. */
export const SELF_PROFILE_ID = 'self';

/** instant: epoch milliseconds. nullable: read as null when absent. optional: may stay absent. */
type FieldKind = 'required' | 'instant' | 'nullable' | 'optional';

const FIELD_KINDS: { [Name in CollectionName]: Record<keyof RecordData<Name>, FieldKind> } = {
  profiles: {
    name: 'required',
    gender: 'required',
    birthDate: 'required',
    birthTime: 'nullable',
    timeUnknown: 'required',
    placeName: 'required',
    lat: 'required',
    lng: 'required',
    tzName: 'required',
    utcOffsetMin: 'required',
    trueSolarTime: 'nullable',
    utcOffsetOverrideMin: 'optional',
    referralCode: 'optional',
  },
  castings: {
    createdAt: 'instant',
    lines: 'required',
    primary: 'required',
    transformed: 'nullable',
    question: 'nullable',
  },
  readings: {
    kind: 'required',
    input: 'required',
    status: 'required',
    text: 'nullable',
    createdAt: 'instant',
    surnameLength: 'optional',
    countedForms: 'optional',
    language: 'optional',
    failureReason: 'optional',
  },
  lessonProgress: { lessonId: 'required', completedAt: 'instant' },
  homes: {
    name: 'required',
    buildYear: 'required',
    period: 'required',
    facingDegrees: 'required',
    headingErrorDegrees: 'optional',
    usesReplacementChart: 'optional',
    rooms: 'optional',
  },
  reportUnlocks: {
    reportKey: 'required',
    unlockedAt: 'instant',
    birth: 'required',
    refreshCount: 'required',
  },
};

export const COLLECTION_NAMES = Object.keys(FIELD_KINDS) as CollectionName[];

/**
 * Returns the fields of source that belong to a document of collectionName, with each instant
 * passed through convertInstant. Unknown and undefined fields are omitted.
 */
export function selectRecordFields(
  collectionName: CollectionName,
  source: Record<string, unknown>,
  convertInstant: (instant: never) => unknown = instant => instant,
): Record<string, unknown> {
  const fields: Record<string, unknown> = {};
  for (const [fieldName, kind] of Object.entries(FIELD_KINDS[collectionName])) {
    const value = source[fieldName];
    if (value !== undefined) {
      fields[fieldName] = kind === 'instant' ? convertInstant(value as never) : value;
    } else if (kind === 'nullable') {
      fields[fieldName] = null;
    }
  }
  return fields;
}

/** Returns whether source has every field that a document of collectionName must have. */
export function hasRequiredFields(
  collectionName: CollectionName,
  source: Record<string, unknown>,
): boolean {
  return Object.entries(FIELD_KINDS[collectionName]).every(
    ([fieldName, kind]) => kind === 'nullable' || kind === 'optional' || fieldName in source,
  );
}
