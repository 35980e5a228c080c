import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/atoms/AppText';
import { Stack } from '../../../components/atoms/Stack';
import { HeroCard } from '../../../components/molecules/HeroCard';
import { Notice } from '../../../components/molecules/Notice';
import { PILLAR_POSITIONS } from '../../../features/chart';
import { computeCompatibility } from '../../../features/compatibility';
import { getBranchElement, getStemElement } from '../../../features/cycle';
import { getTermId } from '../../../features/glossary';
import type { Profile } from '../../../features/records';
import { useChart } from '../../../hooks/useChart';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { useTerms } from '../../../hooks/useTerms';
import { ReasonCard } from './ReasonCard';

type Props = { first: Profile; second: Profile };

export function CompatibilityResult({ first, second }: Props): ReactElement {
  const { t } = useTranslation('chart', { keyPrefix: 'compatibility' });
  const { t: translateCommon } = useTranslation();
  const { getTermName } = useTerms();
  const isCompact = useIsCompact();
  const charts = [useChart(first), useChart(second)] as const;
  const compatibility = computeCompatibility(...charts);
  const { verdict, dayMaster } = compatibility;
  const names = [first.name, second.name];

  function getRoleNames(sourceIndex: number): { source: string; recipient: string } {
    return { source: names[sourceIndex], recipient: names[1 - sourceIndex] };
  }

  function renderBranchCard(position: 'day' | 'year'): ReactElement {
    return (
      <ReasonCard
        title={t(`sections.${position}Branch`)}
        signs={charts.map(({ pillars }, index) => {
          const { branch } = pillars[PILLAR_POSITIONS.indexOf(position)];
          return {
            name: names[index],
            termId: getTermId('branch', branch),
            element: getBranchElement(branch),
          };
        })}
        reasons={compatibility[`${position}Branch`].map(({ relation, tone }) => ({
          tone,
          text: t(`branch.${relation ?? 'none'}`),
        }))}
      />
    );
  }

  return (
    <>
      <HeroCard watermark="合">
        <Stack gap="xxs">
          <AppText variant="label" color="secondary" isUserText>
            {t('pair', { first: first.name, second: second.name })}
          </AppText>
          <AppText role="heading" variant={isCompact ? 'compactTitle' : 'title'}>
            {t(`verdicts.${verdict}.title`)}
          </AppText>
          <AppText color="onSurfaceVariant">{t(`verdicts.${verdict}.text`)}</AppText>
        </Stack>
      </HeroCard>
      {compatibility.isApproximate && <Notice tone="neutral" message={t('approximate')} />}
      <ReasonCard
        title={t('sections.dayMaster')}
        signs={charts.map((chart, index) => ({
          name: names[index],
          termId: getTermId('stem', chart.dayMaster),
          element: getStemElement(chart.dayMaster),
        }))}
        reasons={[
          {
            tone: dayMaster.tone,
            text: t(`dayMaster.${dayMaster.kind}`, getRoleNames(dayMaster.sourceIndex)),
          },
        ]}
      />
      {renderBranchCard('day')}
      {renderBranchCard('year')}
      <ReasonCard
        title={t('sections.supplies')}
        reasons={compatibility.supplies.map(({ sourceIndex, elements, tone }) => ({
          tone,
          text: t(elements.length > 0 ? 'supply.some' : 'supply.none', {
            ...getRoleNames(sourceIndex),
            elements: elements
              .map(element => getTermName(`element.${element}`))
              .join(translateCommon('listSeparator')),
          }),
        }))}
      />
      <AppText variant="caption" color="onSurfaceVariant" align="center">
        {t('note')}
      </AppText>
    </>
  );
}
