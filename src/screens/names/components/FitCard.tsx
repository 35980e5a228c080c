import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/atoms/AppText';
import { Badge } from '../../../components/atoms/Badge';
import { Card } from '../../../components/atoms/Card';
import { Row, Stack } from '../../../components/atoms/Stack';
import { ElementPills } from '../../../components/molecules/ElementPills';
import { Term } from '../../../components/molecules/Term';
import { computeElementFit, type ElementNeeds, type NameAnalysis } from '../../../features/names';
import { useTerms } from '../../../hooks/useTerms';
import { ElementLabel } from './ElementLabel';

type Props = { analysis: NameAnalysis; needs: ElementNeeds };

export function FitCard({ analysis, needs }: Props): ReactElement {
  const { t } = useTranslation('names');
  const { getTermName } = useTerms();
  const { sources, verdict } = computeElementFit(analysis, needs);
  return (
    <Card>
      <Stack gap="xxs">
        <AppText variant="bodyStrong">{t(`fit.verdicts.${verdict}.title`)}</AppText>
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {t(`fit.verdicts.${verdict}.meaning`)}
        </AppText>
      </Stack>
      {sources.map(({ character, element, standing }, index) => (
        <Row key={index} accessible gap="xs" justify="space-between" canWrap>
          <Row gap="xs">
            <AppText variant="label" isUserText={character !== null}>
              {character ?? getTermName('grid.person')}
            </AppText>
            <ElementLabel element={element} />
          </Row>
          <Badge
            label={t(`fit.standings.${standing}`)}
            tone={standing === 'favorable' ? 'gold' : 'neutral'}
          />
        </Row>
      ))}
      <AppText variant="caption" color="onSurfaceVariant">
        {t('fit.note')}
      </AppText>
      <Stack gap="none">
        <Term id="concept.favorable_element" />
        <ElementPills elements={needs.favorableElements} />
      </Stack>
    </Card>
  );
}
