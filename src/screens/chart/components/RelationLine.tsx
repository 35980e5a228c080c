import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/atoms/AppText';
import { Glyph } from '../../../components/atoms/Glyph';
import { Row, Stack } from '../../../components/atoms/Stack';
import { Touchable } from '../../../components/atoms/Touchable';
import { BranchGlyph, StemGlyph } from '../../../components/molecules/PillarGlyphs';
import type { PillarRelation } from '../../../features/chart';
import { isHarmoniousRelation, type Pillar } from '../../../features/cycle';
import { useTerms } from '../../../hooks/useTerms';
import { radius, spacing, useTheme } from '../../../theme';
import { COLUMN_LABEL_PROPS } from '../pillarLabels';

export type DiagramColumn = { label: string; pillar: Pillar };

type Props = { columns: DiagramColumn[]; relation: PillarRelation };

const NODE_DIAMETER = 28;
const LINE_WIDTH = 1.5;

/** Joins the centres of two columns. A tap opens the relation's glossary entry. */
export function RelationLine({ columns, relation }: Props): ReactElement {
  const { t } = useTranslation('chart');
  const { colors } = useTheme();
  const { getTermName, getDistinctGlyph, openTerm } = useTerms();
  const { kind, firstIndex, secondIndex } = relation;
  const termId = `relation.${kind}` as const;
  const glyph = getDistinctGlyph(termId);
  const color = isHarmoniousRelation(kind) ? 'secondary' : 'primary';
  const spannedCount = secondIndex - firstIndex + 1;
  const halfColumnPercent = 50 / spannedCount;

  function renderNode({ pillar }: DiagramColumn): ReactElement {
    return (
      <Stack align="center" style={{ width: `${2 * halfColumnPercent}%` }}>
        <View
          style={[
            styles.node,
            { borderColor: colors[color], backgroundColor: colors.surfaceBright },
          ]}
        >
          {kind === 'stem_combination' ? (
            <StemGlyph stem={pillar.stem} size="caption" />
          ) : (
            <BranchGlyph branch={pillar.branch} size="caption" />
          )}
        </View>
      </Stack>
    );
  }

  return (
    <Touchable
      aria-label={t('detail.relationLabel', {
        relation: getTermName(termId),
        first: columns[firstIndex].label,
        second: columns[secondIndex].label,
      })}
      onPress={() => openTerm(termId)}
      style={{
        left: `${(100 * firstIndex) / columns.length}%`,
        width: `${(100 * spannedCount) / columns.length}%`,
      }}
    >
      <Row gap="xxs" justify="center" style={styles.label}>
        {glyph !== null && (
          <Glyph size="caption" color={color}>
            {glyph}
          </Glyph>
        )}
        <AppText variant="captionStrong" color={color} {...COLUMN_LABEL_PROPS}>
          {getTermName(termId)}
        </AppText>
      </Row>
      <Row gap="none" justify="space-between">
        <View
          style={[
            styles.line,
            {
              left: `${halfColumnPercent}%`,
              right: `${halfColumnPercent}%`,
              backgroundColor: colors[color],
            },
          ]}
        />
        {renderNode(columns[firstIndex])}
        {renderNode(columns[secondIndex])}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: spacing.xxs },
  line: { position: 'absolute', top: '50%', height: LINE_WIDTH },
  node: {
    minWidth: NODE_DIAMETER,
    minHeight: NODE_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: LINE_WIDTH,
    borderRadius: radius.pill,
  },
});
