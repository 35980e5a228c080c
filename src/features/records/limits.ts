/** Maximum length of each text field, in characters. firestore.rules enforces the same values. */
export const FIELD_LIMITS = {
  profileName: 60,
  placeName: 120,
  tzName: 64,
  referralCode: 32,
  castingQuestion: 200,
  readingInput: 32,
  lessonId: 64,
  homeName: 60,
} as const;
