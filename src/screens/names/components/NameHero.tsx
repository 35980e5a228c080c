import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/atoms/AppText';
import { Glyph } from '../../../components/atoms/Glyph';
import { Row, Stack } from '../../../components/atoms/Stack';
import { CharacterTile } from '../../../components/molecules/CharacterTile';
import { HeroCard } from '../../../components/molecules/HeroCard';
import type { NameAnalysis } from '../../../features/names';
import { useTerms } from '../../../hooks/useTerms';
import { useNumberTexts } from '../hooks/useNumberTexts';

type Props = { analysis: NameAnalysis };

const MAX_LARGE_TILE_COUNT = 3;

export function NameHero({ analysis: { characters, grids } }: Props): ReactElement {
  const { t } = useTranslation('names');
  const { getTermName } = useTerms();
  const getNumberText = useNumberTexts();
  const tileSize = characters.length > MAX_LARGE_TILE_COUNT ? 'medium' : 'large';
  return (
    <HeroCard>
      <Row gap="xs" align="flex-end" justify="center" canWrap>
        {characters.map(({ typed, pinyin }, index) => (
          <Stack key={index} gap="xxs" align="center">
            {pinyin !== null && (
              <Glyph
                size={tileSize === 'large' ? 'small' : 'caption'}
                color="onSurfaceVariant"
                maxFontSizeMultiplier={1.3}
              >
                {pinyin}
              </Glyph>
            )}
            <CharacterTile character={typed} size={tileSize} />
          </Stack>
        ))}
      </Row>
      {grids && (
        <Stack gap="xxs">
          <AppText variant="eyebrow" color="secondary" align="center">
            {t('grids.value', { grid: getTermName('grid.total'), number: grids.total })}
          </AppText>
          <AppText variant="compactTitle" align="center">
            {getNumberText(grids.total).title}
          </AppText>
          <AppText variant="bodySmall" color="onSurfaceVariant" align="center">
            {getNumberText(grids.total).meaning}
          </AppText>
        </Stack>
      )}
    </HeroCard>
  );
}
