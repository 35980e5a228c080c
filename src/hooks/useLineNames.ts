import { useTranslation } from 'react-i18next';
import type { LinePolarity } from '../features/iching';

/** Returns the translated kind of each of `lines`, such as "Yin" or "Yang, changing". */
export function useLineNames(lines: LinePolarity[], changingLineIndexes: number[]): string[] {
  const { t } = useTranslation('iching');
  return lines.map((line, index) =>
    t(changingLineIndexes.includes(index) ? `lineKind.changing_${line}` : `lineKind.${line}`),
  );
}
