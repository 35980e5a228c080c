import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { getTermKeys, type TermKey } from '../../features/glossary';

type ArtworkTable = typeof import('../../data/zodiacArtwork.json');
type ArtworkName = keyof ArtworkTable;

type Props = {
  branch: number;
  size: number;
};

/** The animals that a language's own zodiac substitutes for the Chinese ones. */
const SUBSTITUTES_BY_LANGUAGE: Partial<
  Record<string, Partial<Record<TermKey<'branch'>, ArtworkName>>>
> = {
  vi: { ox: 'water-buffalo', rabbit: 'cat' },
  ja: { goat: 'ewe', pig: 'boar' },
  ko: { goat: 'ewe' },
};

function loadArtworkTable(): ArtworkTable {
  return require('../../data/zodiacArtwork.json');
}

/** A decorative picture of a branch's animal. The caller provides the text alternative. */
export function ZodiacArtwork({ branch, size }: Props): ReactElement {
  const { i18n } = useTranslation();
  const animal = getTermKeys('branch')[branch];
  const artworkName = SUBSTITUTES_BY_LANGUAGE[i18n.language]?.[animal] ?? animal;
  return (
    <View aria-hidden>
      <SvgXml xml={loadArtworkTable()[artworkName]} width={size} height={size} />
    </View>
  );
}
