import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/atoms/AppText';
import { Card } from '../../../components/atoms/Card';
import { Row } from '../../../components/atoms/Stack';
import { Touchable } from '../../../components/atoms/Touchable';
import { BranchGlyph, StemGlyph } from '../../../components/molecules/PillarGlyphs';
import { PILLAR_POSITIONS, type ChartPillar, type PillarPosition } from '../../../features/chart';
import { getTermId, type TermId } from '../../../features/glossary';
import { useTerms } from '../../../hooks/useTerms';
import { spacing } from '../../../theme';
import { COLUMN_LABEL_PROPS, getTenGodTermId } from '../pillarLabels';
import { ColumnHighlight } from './ColumnHighlight';

type Props = { pillars: ChartPillar[] };

export function PillarGrid({ pillars }: Props): ReactElement {
  const { t } = useTranslation(['chart', 'common']);
  const { getTermName } = useTerms();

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
    <Card padding="xs">
      <View>
        <ColumnHighlight
          columnIndex={PILLAR_POSITIONS.indexOf('day')}
          columnCount={pillars.length}
        />
        {renderRow((pillar, position) => (
          <Cell position={position} termId={getTenGodTermId(pillar)}>
            <AppText variant="label" style={styles.header} {...COLUMN_LABEL_PROPS}>
              {t(`positions.${position}`)}
            </AppText>
          </Cell>
        ))}
        {renderRow(({ stem }, position) => (
          <Cell position={position} termId={getTermId('stem', stem)}>
            <StemGlyph stem={stem} size="pillar" />
          </Cell>
        ))}
        {renderRow(({ branch }, position) => (
          <Cell position={position} termId={getTermId('branch', branch)}>
            <BranchGlyph branch={branch} size="pillar" />
          </Cell>
        ))}
        {renderRow(({ hiddenStems }, position) => (
          <Cell
            position={position}
            termId="concept.hidden_stem"
            spokenValue={hiddenStems
              .map(stem => getTermName(getTermId('stem', stem)))
              .join(t('common:listSeparator'))}
          >
            <Row gap="none" justify="center" canWrap style={styles.hiddenStems}>
              {hiddenStems.map(stem => (
                <StemGlyph key={stem} stem={stem} size="small" />
              ))}
            </Row>
          </Cell>
        ))}
      </View>
    </Card>
  );
}

type CellProps = {
  position: PillarPosition;
  termId: TermId;
  /** Read by screen readers after the term's name, which is then not displayed. */
  spokenValue?: string;
  children: ReactNode;
};

function Cell({ position, termId, spokenValue, children }: CellProps): ReactElement {
  const { t } = useTranslation();
  const { getTermName, openTerm } = useTerms();
  const labelParts = [getTermName(`concept.${position}_pillar`), getTermName(termId), spokenValue];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(t('listSeparator'))}
      accessibilityHint={t('glossary.openHint')}
      onPress={() => openTerm(termId)}
      style={styles.cell}
    >
      {children}
      {spokenValue === undefined && (
        <AppText variant="caption" color="onSurfaceVariant" {...COLUMN_LABEL_PROPS}>
          {getTermName(termId)}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: 'center', justifyContent: 'flex-start', paddingHorizontal: 2 },
  header: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  hiddenStems: { paddingVertical: spacing.xs },
});
