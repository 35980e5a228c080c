import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/atoms/AppText';
import { Glyph } from '../../../components/atoms/Glyph';
import { Row, Stack } from '../../../components/atoms/Stack';
import { BranchGlyph, StemGlyph } from '../../../components/molecules/PillarGlyphs';
import { ColumnHighlight } from '../../../components/organisms/chart/ColumnHighlight';
import { COLUMN_LABEL_PROPS } from '../../../components/organisms/chart/pillarLabels';
import { PILLAR_POSITIONS, type PillarRelation } from '../../../features/chart';
import type { Pillar } from '../../../features/cycle';
import { getTermGlyph } from '../../../features/glossary';
import { useTerms } from '../../../hooks/useTerms';
import { spacing } from '../../../theme';
import type { TransitPeriod } from '../transitPeriods';
import { RelationLine } from './RelationLine';

type Props = {
  natalPillars: Pillar[];
  /** A luck, annual or monthly pillar, shown after the natal ones. */
  transitPeriod?: TransitPeriod;
  relations: PillarRelation[];
};

/** Pillars in columns, above one connecting line for each relation. */
export function RelationDiagram({ natalPillars, transitPeriod, relations }: Props): ReactElement {
  const { t } = useTranslation('chart');
  const { getTermName } = useTerms();
  const natalColumns = natalPillars.map((pillar, index) => ({
    label: t(`positions.${PILLAR_POSITIONS[index]}`),
    pillar,
  }));
  const columns = transitPeriod
    ? [
        ...natalColumns,
        { label: getTermName(`concept.${transitPeriod.kind}`), pillar: transitPeriod.pillar },
      ]
    : natalColumns;

  return (
    <>
      <View style={styles.diagram}>
        <ColumnHighlight
          columnIndex={transitPeriod ? natalColumns.length : PILLAR_POSITIONS.indexOf('day')}
          columnCount={columns.length}
        />
        <Row gap="none" align="flex-end">
          {natalColumns.map(({ label, pillar }) => (
            <PillarColumn key={label} pillar={pillar}>
              <AppText variant="captionStrong" {...COLUMN_LABEL_PROPS}>
                {label}
              </AppText>
            </PillarColumn>
          ))}
          {transitPeriod && (
            <PillarColumn pillar={transitPeriod.pillar}>
              <Glyph size="caption" color="secondary">
                {getTermGlyph(`concept.${transitPeriod.kind}`)}
              </Glyph>
            </PillarColumn>
          )}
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

function PillarColumn({ pillar, children }: { pillar: Pillar; children: ReactNode }): ReactElement {
  return (
    <Stack accessible gap="none" align="center" isFlexible>
      {children}
      <StemGlyph stem={pillar.stem} size="medium" />
      <BranchGlyph branch={pillar.branch} size="medium" />
    </Stack>
  );
}

const styles = StyleSheet.create({
  diagram: { marginHorizontal: -spacing.xs, paddingVertical: spacing.xs },
});
