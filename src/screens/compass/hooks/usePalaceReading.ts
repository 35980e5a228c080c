import { useTranslation } from 'react-i18next';

import {
  getAnnualStar,
  getPalaceTheme,
  type FlyingStarChart,
  type Palace,
  type PalaceStars,
  type PalaceTheme,
  type Star,
} from '../../../features/flyingStars';
import { useCompassLabels } from '../../../hooks/useCompassLabels';
import { useStarTiming } from '../../../hooks/useStarTiming';

export type PalaceReading = {
  stars: PalaceStars & { annualStar: Star };
  theme: PalaceTheme;
  /** The text alternative of the stars and the theme. */
  description: string;
};

/** Reads one palace for today's year and period. */
export function usePalaceReading(chart: FlyingStarChart, palace: Palace): PalaceReading {
  const { t } = useTranslation('compass');
  const { getPalaceName } = useCompassLabels();
  const { solarYear, currentPeriod } = useStarTiming();
  const stars = { ...chart.palaces[palace], annualStar: getAnnualStar(solarYear, palace) };
  const theme = getPalaceTheme(stars, currentPeriod);
  const description = t('stars.palaceDescription', {
    palace: getPalaceName(palace),
    theme: t(`theme.${theme}.name`),
    ...stars,
  });
  return { stars, theme, description };
}
