import { matchLanguage, type Language } from './languages';

// prettier-ignore
const DEFAULT_REGIONS: Record<Language, string> = {
  en: 'GB', 'zh-Hans': 'CN', 'zh-Hant': 'TW', ja: 'JP', ko: 'KR', vi: 'VN', th: 'TH', id: 'ID',
  ms: 'MY', fil: 'PH', es: 'ES', 'pt-BR': 'BR', fr: 'FR', de: 'DE', it: 'IT', ru: 'RU',
};

/** Regions whose week starts on Sunday, from CLDR's week data. */
const SUNDAY_FIRST_REGIONS =
  'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN JM JP KE KH KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW'.split(
    ' ',
  );

const DATE_FORMATS = {
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  shortWeekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  dayMonth: { day: 'numeric', month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
  shortMonthYear: { month: 'short', year: 'numeric' },
  month: { month: 'short' },
  longWeekday: { weekday: 'long' },
  weekday: { weekday: 'short' },
  narrowWeekday: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateFormat = keyof typeof DATE_FORMATS;

export type Formatters = {
  /** A BCP 47 tag with a region. */
  locale: string;
  /** 0 is Sunday and 1 is Monday. */
  firstWeekday: 0 | 1;
  /** Formats a 'YYYY-MM-DD' date. The result does not depend on the device's time zone. */
  formatDate: (date: string, format?: DateFormat) => string;
  formatNumber: (value: number, fractionDigitCount?: number) => string;
  /** Formats a number with its sign: '+4' or '−4'. */
  formatDelta: (value: number) => string;
  /** Formats a ratio in [0, 1] as a whole percentage. */
  formatPercent: (ratio: number) => string;
};

/** Returns the device's region for language if it has one, otherwise the language's default region. */
function selectRegion(language: Language, deviceLanguageTags: readonly string[]): string {
  const deviceTag = deviceLanguageTags.find(tag => matchLanguage(tag) === language);
  return deviceTag?.match(/-([A-Z]{2})\b/)?.[1] ?? DEFAULT_REGIONS[language];
}

/** Intl formatters are expensive to construct on Hermes, so each is constructed once per key. */
function cacheByKey<Key, Value>(createValue: (key: Key) => Value): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return key => {
    const value = cache.get(key) ?? createValue(key);
    cache.set(key, value);
    return value;
  };
}

/** A date that starts with a weekday or a month is a heading, and many languages write those in lower case. */
function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function createFormatters(
  language: Language,
  deviceLanguageTags: readonly string[],
): Formatters {
  const region = selectRegion(language, deviceLanguageTags);
  const locale = `${language.replace(/-[A-Z]{2}$/, '')}-${region}`;
  // Thai defaults to the Buddhist era, but every year that users type or select is Gregorian.
  const getDateFormatter = cacheByKey(
    (format: DateFormat) =>
      new Intl.DateTimeFormat(`${locale}-u-ca-gregory`, {
        ...DATE_FORMATS[format],
        timeZone: 'UTC',
      }),
  );
  const getNumberFormatter = cacheByKey(
    (digitCount: number) =>
      new Intl.NumberFormat(locale, {
        minimumFractionDigits: digitCount,
        maximumFractionDigits: digitCount,
      }),
  );
  const percentFormatter = new Intl.NumberFormat(locale, { style: 'percent' });
  return {
    locale,
    firstWeekday: SUNDAY_FIRST_REGIONS.includes(region) ? 0 : 1,
    formatDate: (date, format = 'long') =>
      capitalizeFirstLetter(getDateFormatter(format).format(new Date(`${date}T12:00:00Z`))),
    formatNumber: (value, fractionDigitCount = 0) =>
      getNumberFormatter(fractionDigitCount).format(value),
    formatDelta: value =>
      `${value < 0 ? '−' : '+'}${getNumberFormatter(0).format(Math.abs(value))}`,
    formatPercent: ratio => percentFormatter.format(ratio),
  };
}
