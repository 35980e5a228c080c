import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { STRONG_SHARE_LIMIT, WEAK_SHARE_LIMIT, type Chart } from '../../../features/chart';
import { getRoleElement, getStemElement, type ElementRole } from '../../../features/cycle';
import { useFormatters } from '../../../hooks/useFormatters';
import { useTerms } from '../../../hooks/useTerms';
import { AppText } from '../../atoms/AppText';
import { Card } from '../../atoms/Card';
import { ProgressBar } from '../../atoms/ProgressBar';
import { Stack } from '../../atoms/Stack';
import { ElementPills } from '../../molecules/ElementPills';
import { SectionTitle } from '../../molecules/SectionTitle';
import { Term } from '../../molecules/Term';

type Props = { chart: Chart };

/** The Day Master's strength and the elements that it favours, each with its reason. */
export function BalanceCard({ chart }: Props): ReactElement {
  const { t } = useTranslation('chart');
  const { formatPercent } = useFormatters();
  const { getTermName } = useTerms();

  function getElementName(role: ElementRole): string {
    return getTermName(`element.${getRoleElement(getStemElement(chart.dayMaster), role)}`);
  }

  return (
    <Card>
      <SectionTitle title={t('balance.title')} />
      <AppText variant="bodySmall">
        {t('balance.support', {
          element: getElementName('companion'),
          resource: getElementName('resource'),
          share: formatPercent(chart.supportShare),
        })}
      </AppText>
      <ProgressBar
        value={100 * chart.supportShare}
        maxValue={100}
        label={getTermName('concept.strength')}
        color="secondary"
      />
      <AppText variant="bodySmall">
        {t(`strength.${chart.strength}.reason`, {
          weakLimit: formatPercent(WEAK_SHARE_LIMIT),
          strongLimit: formatPercent(STRONG_SHARE_LIMIT),
        })}
      </AppText>
      <AppText variant="bodySmall">
        {t(`balance.excess.${chart.excessRole}`, { element: getElementName(chart.excessRole) })}
      </AppText>
      <Stack gap="xxs">
        <Term id="concept.favorable_element" />
        <ElementPills elements={chart.favorableElements} />
        <Term id="concept.unfavorable_element" />
        <ElementPills elements={chart.unfavorableElements} />
        <Term id="concept.climate" />
        <AppText variant="bodySmall">
          {t(`balance.climate.${chart.climateElement ?? 'none'}`)}
        </AppText>
        {chart.climateElement !== null && (
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {t(chart.strength === 'balanced' ? 'balance.climateFirst' : 'balance.climateAside')}
          </AppText>
        )}
        {chart.isPossibleFollowChart && (
          <>
            <Term id="concept.follow_chart" />
            <AppText variant="bodySmall">{t('balance.follow')}</AppText>
          </>
        )}
      </Stack>
    </Card>
  );
}
