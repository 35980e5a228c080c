/** The third-party data in the app, with its licence. docs/credits.md has the details. */
export const CREDITS = {
  places: 'GeoNames, geonames.org (CC BY 4.0)',
  counties: '@vant/area-data (MIT)',
  countries: 'Unicode CLDR (Unicode License)',
  timeZones: 'IANA Time Zone Database',
  calendar: 'lunar-javascript, 6tail (MIT)',
  characters: 'Unicode Unihan (Unicode License), pinyin-pro (MIT)',
  scripts: 'OpenCC (Apache-2.0), opencc-js (MIT)',
  structure: 'cjk-decomp, Gavin Grover; hanzi (MIT)',
  zhouyi: '@freizl/yijing (MIT)',
  models: 'MediaPipe, LiteRT (Apache-2.0)',
  faces: 'Face Research Lab London Set, DeBruine & Jones (CC BY 4.0)',
  fonts: 'Manrope, Noto Serif SC (SIL OFL 1.1)',
  artwork: 'Noto Emoji (Apache-2.0), Lucide (ISC), SVG Logos (CC0)',
} as const;
