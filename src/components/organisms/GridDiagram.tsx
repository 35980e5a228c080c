import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  GRID_KEYS,
  type GridKey,
  type Grids,
  type NameAnalysis,
  type NameCharacter,
} from '../../features/names';
import { useTerms } from '../../hooks/useTerms';
import { radius, spacing, useTheme } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Row, Stack } from '../atoms/Stack';
import { CharacterTile } from '../molecules/CharacterTile';

type Props = { analysis: NameAnalysis; grids: Grids };

type BracketProps = { gridKey: GridKey; grids: Grids; firstRowIndex: number; lastRowIndex: number };

const ROW_HEIGHT = 60;
const MAX_LABEL_FONT_SCALE = 1.2;

/** Returns the rows of the diagram. null is the stroke added to a single-character surname or given name. */
function listRows({ characters, surnameLength }: NameAnalysis): (NameCharacter | null)[] {
  return [
    ...(surnameLength === 1 ? [null] : []),
    ...characters,
    ...(characters.length - surnameLength === 1 ? [null] : []),
  ];
}

function GridValue({
  gridKey,
  grids,
  align,
}: {
  gridKey: GridKey;
  grids: Grids;
  align: 'left' | 'center' | 'right';
}): ReactElement {
  const { getTermName } = useTerms();
  return (
    <>
      <AppText variant="heading" align={align} maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
        {grids[gridKey]}
      </AppText>
      <AppText
        variant="caption"
        color="onSurfaceVariant"
        align={align}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {getTermName(`grid.${gridKey}`)}
      </AppText>
    </>
  );
}

/** Joins the centres of two rows. Outer is on the left of the name and the other grids on its right. */
function Bracket({ gridKey, grids, firstRowIndex, lastRowIndex }: BracketProps): ReactElement {
  const { colors } = useTheme();
  const isLeft = gridKey === 'outer';
  const bounds = {
    top: (firstRowIndex + 0.5) * ROW_HEIGHT,
    height: (lastRowIndex - firstRowIndex) * ROW_HEIGHT,
  };
  return (
    <Row gap="xxs" style={[styles.bracket, bounds, isLeft && styles.reversed]}>
      <View
        style={[styles.bracketLine, { borderColor: colors.outline }, isLeft && styles.mirrored]}
      />
      <Stack gap="none" isFlexible>
        <GridValue gridKey={gridKey} grids={grids} align={isLeft ? 'right' : 'left'} />
      </Stack>
    </Row>
  );
}

/** The name written downwards, with a bracket from each grid to the strokes that it adds up. */
export function GridDiagram({ analysis, grids }: Props): ReactElement {
  const { t } = useTranslation(['names', 'common']);
  const { getTermName } = useTerms();
  const { colors } = useTheme();
  const rows = listRows(analysis);
  const givenRowIndex = rows.indexOf(analysis.characters[analysis.surnameLength]);
  const lastRowIndex = rows.length - 1;
  const label = GRID_KEYS.map(key =>
    t('grids.value', { grid: getTermName(`grid.${key}`), number: grids[key] }),
  ).join(t('common:listSeparator'));
  return (
    <Stack accessible role="img" aria-label={label} gap="xxs">
      <Row gap="xxs" align="stretch" style={styles.columns}>
        <Stack isFlexible>
          <Bracket gridKey="outer" grids={grids} firstRowIndex={0} lastRowIndex={lastRowIndex} />
        </Stack>
        <View>
          {rows.map((character, index) => (
            <Row key={index} gap="xxs" justify="center" style={styles.row}>
              {character && <CharacterTile character={character.traditional} size="small" />}
              <AppText
                variant="label"
                color="onSurfaceVariant"
                align="center"
                allowFontScaling={false}
                style={styles.strokeCount}
              >
                {character ? character.strokeCount : '+1'}
              </AppText>
            </Row>
          ))}
        </View>
        <Stack isFlexible>
          <Bracket
            gridKey="heaven"
            grids={grids}
            firstRowIndex={0}
            lastRowIndex={givenRowIndex - 1}
          />
          <Bracket
            gridKey="person"
            grids={grids}
            firstRowIndex={givenRowIndex - 1}
            lastRowIndex={givenRowIndex}
          />
          <Bracket
            gridKey="earth"
            grids={grids}
            firstRowIndex={givenRowIndex}
            lastRowIndex={lastRowIndex}
          />
        </Stack>
      </Row>
      <View style={[styles.total, { borderColor: colors.outline }]}>
        <GridValue gridKey="total" grids={grids} align="center" />
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Long grid names need part of the enclosing card's padding.
  columns: { marginHorizontal: -spacing.xs },
  row: { height: ROW_HEIGHT },
  strokeCount: { minWidth: 18 },
  bracket: { position: 'absolute', left: 0, right: 0, paddingVertical: 2 },
  bracketLine: {
    alignSelf: 'stretch',
    width: spacing.xs,
    borderWidth: 1,
    borderLeftWidth: 0,
    borderTopRightRadius: radius.small,
    borderBottomRightRadius: radius.small,
  },
  reversed: { flexDirection: 'row-reverse' },
  mirrored: { transform: [{ scaleX: -1 }] },
  total: { alignSelf: 'center', minWidth: '40%', borderTopWidth: 1, paddingTop: spacing.xxs },
});
