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

type DiagramColumn = { label: string; pillar: Pillar };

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
  const columnPercent = 100 / columns.length;

  function renderNode(pillar: Pillar): ReactElement {
    return (
      <View
        style={[styles.node, { borderColor: colors[color], backgroundColor: colors.surfaceBright }]}
      >
        {kind === 'stem_combination' ? (
          <StemGlyph stem={pillar.stem} size="caption" />
        ) : (
          <BranchGlyph branch={pillar.branch} size="caption" />
        )}
      </View>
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
    >
      {/* The spacers centre the label on the line, and shrink when it is wider than the line. */}
      <Row gap="none" style={styles.label}>
        <View style={[styles.spacer, { flexBasis: `${firstIndex * columnPercent}%` }]} />
        <Row gap="xxs" style={styles.labelContent}>
          {glyph !== null && (
            <Glyph size="caption" color={color}>
              {glyph}
            </Glyph>
          )}
          <AppText variant="captionStrong" color={color}>
            {getTermName(termId)}
          </AppText>
        </Row>
        <View
          style={[styles.spacer, { flexBasis: `${100 - (secondIndex + 1) * columnPercent}%` }]}
        />
      </Row>
      <Row gap="none">
        <View
          style={[
            styles.line,
            {
              left: `${(firstIndex + 0.5) * columnPercent}%`,
              width: `${(secondIndex - firstIndex) * columnPercent}%`,
              backgroundColor: colors[color],
            },
          ]}
        />
        {columns.map(({ pillar }, index) => (
          <Stack key={index} align="center" isFlexible>
            {(index === firstIndex || index === secondIndex) && renderNode(pillar)}
          </Stack>
        ))}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: spacing.xxs },
  labelContent: { maxWidth: '100%' },
  spacer: { flexGrow: 1, flexShrink: 1 },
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
