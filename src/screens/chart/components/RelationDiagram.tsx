import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/atoms/AppText';
import { Row, Stack } from '../../../components/atoms/Stack';
import { BranchGlyph, StemGlyph } from '../../../components/molecules/PillarGlyphs';
import { PILLAR_POSITIONS, type PillarRelation } from '../../../features/chart';
import type { Pillar } from '../../../features/cycle';
import { spacing } from '../../../theme';
import { COLUMN_LABEL_PROPS } from '../pillarLabels';
import { ColumnHighlight } from './ColumnHighlight';
import { RelationLine, type DiagramColumn } from './RelationLine';

type Props = {
  natalPillars: Pillar[];
  /** A luck, annual or monthly pillar, shown after the natal ones. */
  transitColumn?: DiagramColumn;
  relations: PillarRelation[];
};

/** Pillars in columns, above one connecting line for each relation. */
export function RelationDiagram({ natalPillars, transitColumn, relations }: Props): ReactElement {
  const { t } = useTranslation('chart');
  const natalColumns = natalPillars.map((pillar, index) => ({
    label: t(`positions.${PILLAR_POSITIONS[index]}`),
    pillar,
  }));
  const columns = transitColumn ? [...natalColumns, transitColumn] : natalColumns;

  return (
    <>
      <View style={styles.diagram}>
        <ColumnHighlight
          columnIndex={transitColumn ? natalColumns.length : PILLAR_POSITIONS.indexOf('day')}
          columnCount={columns.length}
        />
        <Row gap="none" align="flex-end">
          {columns.map(({ label, pillar }, index) => (
            <Stack key={index} accessible gap="none" align="center" isFlexible>
              <AppText variant="captionStrong" {...COLUMN_LABEL_PROPS}>
                {label}
              </AppText>
              <StemGlyph stem={pillar.stem} size="medium" />
              <BranchGlyph branch={pillar.branch} size="medium" />
            </Stack>
          ))}
        </Row>
        {relations.map(relation => (
          <RelationLine
            key={`${relation.kind}-${relation.firstIndex}-${relation.secondIndex}`}
            columns={columns}
            relation={relation}
          />
        ))}
      </View>
      {relations.length === 0 && (
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {t('detail.noRelations')}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  diagram: { marginHorizontal: -spacing.xs, paddingVertical: spacing.xs },
});
