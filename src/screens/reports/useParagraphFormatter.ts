import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { Paragraph, ParagraphValue } from '../../features/reports';
import { useFormatters } from '../../hooks/useFormatters';
import { useMonthFormatter } from '../../hooks/useMonthFormatter';
import { useTerms } from '../../hooks/useTerms';

/** Returns a function that translates a paragraph and formats its values. */
export function useParagraphFormatter(): (paragraph: Paragraph) => string {
  const { t } = useTranslation('reports');
  const { formatDate, formatPercent } = useFormatters();
  const { getTermName } = useTerms();
  const formatMonth = useMonthFormatter();

  function formatValue(value: ParagraphValue): string {
    switch (value.kind) {
      case 'term':
        return getTermName(value.termId);
      case 'share':
        return formatPercent(value.ratio);
      case 'integer':
        return String(value.integer);
      case 'date':
        return formatDate(value.date);
      case 'month':
        return formatMonth(value.month);
    }
  }

  return ({ key, values = {} }) => {
    const entries = Object.entries(values).map(([name, value]) => [name, formatValue(value)]);
    return t(key as ParseKeys<'reports'>, { replace: Object.fromEntries(entries) });
  };
}
