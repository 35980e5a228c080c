import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Glyph } from '../../../components/atoms/Glyph';
import { Row, Stack } from '../../../components/atoms/Stack';
import { CharacterTile } from '../../../components/molecules/CharacterTile';
import { HeroCard } from '../../../components/molecules/HeroCard';
import type { NameAnalysis } from '../../../features/names';

type Props = { analyses: NameAnalysis[] };

/** The column headings of the comparison: each name written downwards. */
export function ComparisonHero({ analyses }: Props): ReactElement {
  return (
    <HeroCard>
      <Row align="flex-start">
        {analyses.map(({ characters }, nameIndex) => (
          <Stack key={nameIndex} accessible gap="xxs" align="center" isFlexible>
            {characters.map(({ typed }, index) => (
              <CharacterTile key={index} character={typed} size="small" />
            ))}
            <Glyph size="caption" color="onSurfaceVariant" style={styles.pinyin}>
              {characters.flatMap(({ pinyin }) => pinyin ?? []).join(' ')}
            </Glyph>
          </Stack>
        ))}
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({ pinyin: { textAlign: 'center' } });
