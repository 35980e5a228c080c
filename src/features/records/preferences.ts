export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export const DAY_BOUNDARIES = ['zi_start', 'midnight'] as const;
export const TIME_BASES = ['true_solar', 'clock'] as const;
export const LOVE_STAR_PREFERENCES = ['auto', 'wealth', 'officer'] as const;

/** The fields of users/{uid} that its owner may write. */
export type Preferences = {
  /** A BCP 47 tag. */
  language: string;
  /** The local date on which the Opening screen is shown again. */
  openingHiddenUntil: string | null;
  theme: (typeof THEME_PREFERENCES)[number];
  dayBoundary: (typeof DAY_BOUNDARIES)[number];
  timeBasis: (typeof TIME_BASES)[number];
  loveStar: (typeof LOVE_STAR_PREFERENCES)[number];
};

/** The default language is the device's, so it has no entry here. */
export const DEFAULT_PREFERENCES: Omit<Preferences, 'language'> = {
  openingHiddenUntil: null,
  theme: 'system',
  dayBoundary: 'zi_start',
  timeBasis: 'true_solar',
  loveStar: 'auto',
};
