import type { TextStyle } from 'react-native';

/** Each value is both the file name (Android) and the PostScript name (iOS) of a bundled font. */
export const fontFamilies = {
  '500': 'Manrope-Medium',
  '700': 'Manrope-Bold',
  '800': 'Manrope-ExtraBold',
  glyph: 'NotoSerifSC-SemiBold',
} as const;

type TextSpecification = {
  fontSize: number;
  lineHeight: number;
  fontWeight: '500' | '700' | '800';
  letterSpacing?: number;
  textTransform?: 'uppercase';
};

export const TEXT_SPECIFICATIONS = {
  display: { fontSize: 56, lineHeight: 68, fontWeight: '800', letterSpacing: -1 },
  title: { fontSize: 32, lineHeight: 40, fontWeight: '800', letterSpacing: -0.6 },
  compactTitle: { fontSize: 24, lineHeight: 32, fontWeight: '800', letterSpacing: -0.4 },
  heading: { fontSize: 20, lineHeight: 28, fontWeight: '700', letterSpacing: -0.2 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 24, fontWeight: '500' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '700' },
  bodySmall: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  eyebrow: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextSpecification>;

export type TextVariant = keyof typeof TEXT_SPECIFICATIONS;

/** The largest system font scale that text follows. */
export const MAX_FONT_SCALE = 2;

export const glyphSizes = {
  caption: 13,
  small: 17,
  inline: 20,
  medium: 26,
  pillar: 38,
  large: 64,
  watermark: 170,
} as const;

export type GlyphSize = keyof typeof glyphSizes;

export type Script = {
  usesSystemFont: boolean;
  /** The smallest ratio of line height to font size that clips no diacritic. */
  minLineHeightRatio: number;
};

const DEFAULT_SCRIPT: Script = { usesSystemFont: false, minLineHeightRatio: 1.2 };
const CJK_SCRIPT: Script = { usesSystemFont: true, minLineHeightRatio: 1.35 };

/** Manrope covers Latin, Vietnamese and Cyrillic. The other scripts use the system font. */
const SCRIPTS_BY_LANGUAGE: Record<string, Script> = {
  'zh-Hans': CJK_SCRIPT,
  'zh-Hant': CJK_SCRIPT,
  ja: CJK_SCRIPT,
  ko: CJK_SCRIPT,
  th: { usesSystemFont: true, minLineHeightRatio: 1.6 },
  vi: { usesSystemFont: false, minLineHeightRatio: 1.45 },
};

export function getScript(language: string): Script {
  return SCRIPTS_BY_LANGUAGE[language] ?? DEFAULT_SCRIPT;
}

export function getTextStyle(variant: TextVariant, script: Script): TextStyle {
  const { fontWeight, ...style }: TextSpecification = TEXT_SPECIFICATIONS[variant];
  const { fontSize } = style;
  const lineHeight = Math.max(style.lineHeight, Math.ceil(fontSize * script.minLineHeightRatio));
  if (script.usesSystemFont) {
    return { fontSize, lineHeight, fontWeight: fontWeight === '500' ? '400' : '700' };
  }
  // Android synthesises a bold face when fontWeight accompanies a font file from assets.
  return { ...style, lineHeight, fontFamily: fontFamilies[fontWeight] };
}
