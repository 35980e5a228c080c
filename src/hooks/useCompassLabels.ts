import { useTranslation } from 'react-i18next';

import type { Direction, Mountain } from '../features/compass';
import type { Palace } from '../features/flyingStars';
import { useFormatters } from './useFormatters';
import { useIsCompact } from './useIsCompact';

type CompassLabels = {
  /** Returns '172°' or '171.6°', with the locale's decimal separator. */
  formatDegrees: (degrees: number) => string;
  getPalaceName: (palace: Palace) => string;
  /** The palace's name, or its direction's abbreviation on a compact screen. */
  getPalaceLabel: (palace: Palace) => string;
  getDirectionAbbreviation: (direction: Direction) => string;
  /** The direction's abbreviation and the 1-based position in it, for example 'S1'. */
  getMountainCode: (mountain: Mountain) => string;
};

export function useCompassLabels(): CompassLabels {
  const { t } = useTranslation('terms');
  const { formatNumber } = useFormatters();
  const isCompact = useIsCompact();
  return {
    formatDegrees: degrees => `${formatNumber(degrees, Number.isInteger(degrees) ? 0 : 1)}°`,
    getPalaceName: palace => t(`direction.${palace}`),
    getPalaceLabel: palace =>
      t(isCompact && palace !== 'C' ? `directionShort.${palace}` : `direction.${palace}`),
    getDirectionAbbreviation: direction => t(`directionShort.${direction}`),
    getMountainCode: ({ direction, positionIndex }) =>
      `${t(`directionShort.${direction}`)}${positionIndex + 1}`,
  };
}
