import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DAY_BOUNDARIES, LOVE_STAR_PREFERENCES, TIME_BASES } from '../../../features/records';
import { usePreferences } from '../../../hooks/usePreferences';
import { ChoiceCard } from './ChoiceCard';

export function CalculationSettings(): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'settings' });
  const { dayBoundary, timeBasis, loveStar, updatePreferences } = usePreferences();
  return (
    <>
      <ChoiceCard
        title={t('timeBasis.title')}
        description={t('timeBasis.description')}
        values={TIME_BASES}
        value={timeBasis}
        getLabel={value => t(`timeBasis.${value}`)}
        onChange={value => updatePreferences({ timeBasis: value })}
      />
      <ChoiceCard
        title={t('dayBoundary.title')}
        description={t('dayBoundary.description')}
        values={DAY_BOUNDARIES}
        value={dayBoundary}
        getLabel={value => t(`dayBoundary.${value}`)}
        onChange={value => updatePreferences({ dayBoundary: value })}
      />
      <ChoiceCard
        title={t('loveStar.title')}
        description={t('loveStar.description')}
        values={LOVE_STAR_PREFERENCES}
        value={loveStar}
        getLabel={value => t(`loveStar.${value}`)}
        onChange={value => updatePreferences({ loveStar: value })}
      />
    </>
  );
}
