import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/atoms/AppText';
import { Card } from '../../../components/atoms/Card';
import { FittedText } from '../../../components/atoms/FittedText';
import { Row, Stack } from '../../../components/atoms/Stack';
import { Notice } from '../../../components/molecules/Notice';
import { Term } from '../../../components/molecules/Term';
import { GridDiagram } from '../../../components/organisms/GridDiagram';
import {
  getNumberElement,
  GRID_KEYS,
  type GridKey,
  type Grids,
  type NameAnalysis,
} from '../../../features/names';
import { sizes, spacing } from '../../../theme';
import { useNumberTexts } from '../hooks/useNumberTexts';
import { ElementLabel } from './ElementLabel';
import { RatingBadge } from './RatingBadge';

type Props = { analysis: NameAnalysis; grids: Grids };

function GridCard({ gridKey, number }: { gridKey: GridKey; number: number }): ReactElement {
  const getNumberText = useNumberTexts();
  const { title, meaning } = getNumberText(number);
  return (
    <Card gap="none" style={styles.gridCard}>
      <Row gap="xxs" justify="space-between" canWrap>
        <Term id={`grid.${gridKey}`} />
        <RatingBadge number={number} />
      </Row>
      <Row align="flex-start">
        <Stack accessible gap="none" align="center" style={styles.number}>
          <AppText variant="title">{number}</AppText>
          <ElementLabel element={getNumberElement(number)} variant="captionStrong" />
        </Stack>
        <Stack gap="none" isFlexible>
          <FittedText variant="bodyStrong">{title}</FittedText>
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {meaning}
          </AppText>
        </Stack>
      </Row>
    </Card>
  );
}

export function GridsSection({ analysis, grids }: Props): ReactElement {
  const { t } = useTranslation('names');
  return (
    <>
      <Term id="concept.five_grids" variant="heading" />
      <Card>
        <GridDiagram analysis={analysis} grids={grids} />
        <AppText variant="caption" color="onSurfaceVariant" align="center">
          {t('grids.addedOne')}
        </AppText>
      </Card>
      {GRID_KEYS.map(key => (
        <GridCard key={key} gridKey={key} number={grids[key]} />
      ))}
      <Notice tone="neutral" message={t('grids.origin')} />
    </>
  );
}

const styles = StyleSheet.create({
  gridCard: { paddingTop: spacing.xs },
  number: { minWidth: sizes.input, flexShrink: 0 },
});
