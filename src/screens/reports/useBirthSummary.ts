import type { BirthData } from '../../features/records';
import { useFormatters } from '../../hooks/useFormatters';

/** Returns the date, the time when it is known, and the place of a birth. */
export function useBirthSummary({ birthDate, birthTime, placeName }: BirthData): string {
  const { formatDate } = useFormatters();
  return [formatDate(birthDate), birthTime, placeName].filter(Boolean).join(' · ');
}
