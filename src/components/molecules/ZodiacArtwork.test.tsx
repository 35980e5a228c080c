import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { SvgXml } from 'react-native-svg';
import artworkTable from '../../data/zodiacArtwork.json';
import { BRANCH_GLYPHS } from '../../features/cycle';
import { createI18n } from '../../i18n/createI18n';
import { ZodiacArtwork } from './ZodiacArtwork';

test.each([
  ['en', '卯', 'rabbit'],
  ['vi', '卯', 'cat'],
  ['vi', '丑', 'water-buffalo'],
  ['vi', '亥', 'pig'],
  ['ja', '亥', 'boar'],
] as const)('in %s, the branch %s is drawn as the %s', (language, glyph, expectedArtworkName) => {
  render(
    <I18nextProvider i18n={createI18n(language)}>
      <ZodiacArtwork branch={BRANCH_GLYPHS.indexOf(glyph)} size={100} />
    </I18nextProvider>,
  );

  expect(screen.UNSAFE_getByType(SvgXml).props.xml).toBe(artworkTable[expectedArtworkName]);
});
