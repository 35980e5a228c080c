import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PILLAR_POSITIONS, type ChartPillar, type PillarPosition } from '../../../features/chart';
import { getTermGlyph, getTermId } from '../../../features/glossary';
import { useTerms } from '../../../hooks/useTerms';
import { estimateMinLabelWidth, SCREEN_GUTTER, spacing } from '../../../theme';
import { AppText } from '../../atoms/AppText';
import { Card } from '../../atoms/Card';
import { Glyph } from '../../atoms/Glyph';
import { Row } from '../../atoms/Stack';
import { BranchGlyph, StemGlyph } from '../../molecules/PillarGlyphs';
import { ColumnHighlight } from './ColumnHighlight';
import { PillarCell } from './PillarCell';
import { COLUMN_LABEL_PROPS, getTenGodTermId, listPillarTermIds } from './pillarLabels';
import { PillarLegend } from './PillarLegend';

type Props = { pillars: ChartPillar[] };

/** The pillars in columns. Names that are too wide for a column move to a legend below. */
export function PillarGrid({ pillars }: Props): ReactElement {
  const { t } = useTranslation('chart');
  const { getTermName } = useTerms();
  const { width, fontScale } = useWindowDimensions();
  const columnWidth = (width - 2 * (SCREEN_GUTTER + spacing.xs)) / pillars.length;
  const names = pillars.flatMap(listPillarTermIds).map(getTermName);
  const canFitNames = estimateMinLabelWidth(names, fontScale) <= columnWidth - spacing.xs;

  function renderRow(
    renderCell: (pillar: ChartPillar, position: PillarPosition) => ReactNode,
  ): ReactElement {
    return (
      <Row gap="none" align="stretch">
        {pillars.map((pillar, index) => (
          <Fragment key={PILLAR_POSITIONS[index]}>
            {renderCell(pillar, PILLAR_POSITIONS[index])}
          </Fragment>
        ))}
      </Row>
    );
  }

  return (
    <Card padding="xs" gap="none">
      <View>
        <ColumnHighlight
          columnIndex={PILLAR_POSITIONS.indexOf('day')}
          columnCount={pillars.length}
        />
        {renderRow((pillar, position) => (
          <PillarCell position={position} termId={getTenGodTermId(pillar)} showsName={canFitNames}>
            <AppText variant="label" style={styles.header} {...COLUMN_LABEL_PROPS}>
              {t(`positions.${position}`)}
            </AppText>
            {!canFitNames && (
              <Glyph size="caption" color="onSurfaceVariant">
                {getTermGlyph(getTenGodTermId(pillar))}
              </Glyph>
            )}
          </PillarCell>
        ))}
        {renderRow(({ stem }, position) => (
          <PillarCell position={position} termId={getTermId('stem', stem)} showsName={canFitNames}>
            <StemGlyph stem={stem} size="pillar" />
          </PillarCell>
        ))}
        {renderRow(({ branch }, position) => (
          <PillarCell
            position={position}
            termId={getTermId('branch', branch)}
            showsName={canFitNames}
          >
            <BranchGlyph branch={branch} size="pillar" />
          </PillarCell>
        ))}
        {renderRow(({ hiddenStems }, position) => (
          <PillarCell
            position={position}
            termId="concept.hidden_stem"
            extraLabelTermIds={hiddenStems.map(stem => getTermId('stem', stem))}
          >
            <Row gap="none" justify="center" canWrap style={styles.hiddenStems}>
              {hiddenStems.map(stem => (
                <StemGlyph key={stem} stem={stem} size="small" />
              ))}
            </Row>
          </PillarCell>
        ))}
      </View>
      {!canFitNames && <PillarLegend pillars={pillars} />}
      <AppText variant="caption" color="onSurfaceVariant" style={styles.hint}>
        {t('gridHint')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  hiddenStems: { paddingVertical: spacing.xs },
  hint: { padding: spacing.xs },
});
