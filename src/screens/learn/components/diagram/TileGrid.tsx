import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Stack } from '../../../../components/atoms/Stack';
import { TONE_COLORS, type Tone } from '../../../../components/atoms/tones';
import type { TermId } from '../../../../features/glossary';
import { radius, spacing, useTheme } from '../../../../theme';
import { TermTarget } from './TermTarget';

type Props = { columnCount: number; children: ReactElement[] };

/** Lays out keyed Tiles in rows of equal columns. */
export function TileGrid({ columnCount, children }: Props): ReactElement {
  const rows = Array.from({ length: Math.ceil(children.length / columnCount) }, (_, rowIndex) =>
    children.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
  return (
    <Stack gap="xxs">
      {rows.map((tiles, rowIndex) => (
        <Row key={rowIndex} gap="xxs" align="stretch">
          {tiles}
        </Row>
      ))}
    </Stack>
  );
}

type TileProps = { tone?: Tone; termId?: TermId; children: ReactNode };

export function Tile({ tone = 'neutral', termId, children }: TileProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];
  // The border distinguishes a highlighted tile without relying on hue.
  const borderColor = colors[tone === 'neutral' ? background : foreground];
  return (
    <TermTarget
      termId={termId}
      style={[styles.tile, { backgroundColor: colors[background], borderColor }]}
    >
      {children}
    </TermTarget>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xxs,
    borderRadius: radius.field,
    borderWidth: 1,
  },
});
