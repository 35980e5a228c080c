import { useTranslation } from 'react-i18next';

import type { Direction } from '../../../features/compass';
import type { Palace } from '../../../features/flyingStars';
import { useFormatters } from '../../../hooks/useFormatters';

type CompassLabels = {
  /** Gives '172°' or '171.6°', with the locale's decimal separator. */
  formatDegrees: (degrees: number) => string;
  getPalaceName: (palace: Palace) => string;
  getDirectionAbbreviation: (direction: Direction) => string;
};

export function useCompassLabels(): CompassLabels {
  const { t } = useTranslation('terms');
  const { formatNumber } = useFormatters();
  return {
    formatDegrees: degrees => `${formatNumber(degrees, Number.isInteger(degrees) ? 0 : 1)}°`,
    getPalaceName: palace => t(`direction.${palace}`),
    getDirectionAbbreviation: direction => t(`directionShort.${direction}`),
  };
}
