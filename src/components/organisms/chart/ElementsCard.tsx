import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Chart } from '../../../features/chart';
import { ELEMENTS } from '../../../features/cycle';
import { useFormatters } from '../../../hooks/useFormatters';
import { useTerms } from '../../../hooks/useTerms';
import { spacing } from '../../../theme';
import { AppText } from '../../atoms/AppText';
import { Badge } from '../../atoms/Badge';
import { Card } from '../../atoms/Card';
import { Glyph } from '../../atoms/Glyph';
import { Row } from '../../atoms/Stack';
import { Touchable } from '../../atoms/Touchable';
import { Term } from '../../molecules/Term';
import { ElementBars, PLOT_HEIGHT } from './ElementBars';
import { COLUMN_LABEL_PROPS } from './pillarLabels';

type Props = { chart: Chart };

export function ElementsCard({ chart }: Props): ReactElement {
  const { t } = useTranslation('chart');
  const { formatPercent } = useFormatters();
  const { getTermName, getDistinctGlyph, openTerm } = useTerms();
  const [plotWidth, setPlotWidth] = useState(0);

  return (
    <Card gap="none" style={styles.card}>
      <Row justify="space-between" gap="none" canWrap>
        <Term id="concept.five_elements" variant="heading" />
        <Touchable onPress={() => openTerm('concept.strength')} style={styles.strength}>
          <Badge label={t(`strength.${chart.strength}.label`)} />
        </Touchable>
      </Row>
      <View
        aria-hidden
        onLayout={event => setPlotWidth(event.nativeEvent.layout.width)}
        style={styles.plot}
      >
        {plotWidth > 0 && <ElementBars shares={chart.elementShares} width={plotWidth} />}
      </View>
      <Row gap="none" align="flex-start" style={styles.legend}>
        {ELEMENTS.map(element => {
          const termId = `element.${element}` as const;
          const glyph = getDistinctGlyph(termId);
          return (
            <Touchable
              key={element}
              aria-label={t('elementShare', {
                element: getTermName(termId),
                share: formatPercent(chart.elementShares[element]),
              })}
              onPress={() => openTerm(termId)}
              style={styles.legendItem}
            >
              {glyph !== null && (
                <Glyph size="small" color={element}>
                  {glyph}
                </Glyph>
              )}
              <AppText variant="captionStrong" color={element} {...COLUMN_LABEL_PROPS}>
                {getTermName(termId)}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
  strength: { maxWidth: '100%' },
  plot: { height: PLOT_HEIGHT + spacing.md, marginHorizontal: -spacing.xs, overflow: 'hidden' },
  legend: { marginHorizontal: -spacing.xs },
  legendItem: { flex: 1, alignItems: 'center', justifyContent: 'flex-start' },
});
