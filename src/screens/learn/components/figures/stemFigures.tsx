import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { Card } from '../../../../components/atoms/Card';
import { Row, Stack } from '../../../../components/atoms/Stack';
import { StemGlyph } from '../../../../components/molecules/PillarGlyphs';
import { Term } from '../../../../components/molecules/Term';
import type { Chart } from '../../../../features/chart';
import {
  ELEMENT_ROLES,
  getRoleElement,
  getStemElement,
  getTenGod,
  STEM_COUNT,
} from '../../../../features/cycle';
import { getTermId, type TermId } from '../../../../features/glossary';
import { useTerms } from '../../../../hooks/useTerms';
import { spacing } from '../../../../theme';
import { FigureLabel } from '../diagram/labels';
import { Tile, TileGrid } from '../diagram/TileGrid';

type Props = { chart: Chart };

const STEMS = Array.from({ length: STEM_COUNT }, (_, stem) => stem);

export function StemsFigure({ chart }: Props): ReactElement {
  return (
    <Card padding="sm">
      <StemTiles
        stems={STEMS}
        dayMaster={chart.dayMaster}
        getStemTermId={stem => getTermId('stem', stem)}
      />
    </Card>
  );
}

/** The two stems of each role, named by their relation to the Day Master. */
export function TenGodsFigure({ chart: { dayMaster } }: Props): ReactElement {
  const { getTermName } = useTerms();
  return (
    <Card padding="sm" gap="none">
      {ELEMENT_ROLES.map(role => {
        const element = getRoleElement(getStemElement(dayMaster), role);
        return (
          <Stack key={role} gap="none">
            <Row gap="xxs" justify="space-between" canWrap style={styles.roleHeader}>
              <Term id={`role.${role}`} />
              <AppText variant="label" color={element}>
                {getTermName(`element.${element}`)}
              </AppText>
            </Row>
            <StemTiles
              stems={STEMS.filter(stem => getStemElement(stem) === element)}
              dayMaster={dayMaster}
              getStemTermId={stem => `tenGod.${getTenGod(dayMaster, stem)}`}
            />
          </Stack>
        );
      })}
    </Card>
  );
}

type StemTilesProps = {
  stems: number[];
  dayMaster: number;
  getStemTermId: (stem: number) => TermId;
};

function StemTiles({ stems, dayMaster, getStemTermId }: StemTilesProps): ReactElement {
  const { getTermName } = useTerms();
  return (
    <TileGrid columnCount={2}>
      {stems.map(stem => (
        <Tile
          key={stem}
          termId={getStemTermId(stem)}
          tone={stem === dayMaster ? 'gold' : 'neutral'}
        >
          <StemGlyph stem={stem} size="medium" />
          <FigureLabel>{getTermName(getStemTermId(stem))}</FigureLabel>
        </Tile>
      ))}
    </TileGrid>
  );
}

const styles = StyleSheet.create({ roleHeader: { paddingHorizontal: spacing.xxs } });
