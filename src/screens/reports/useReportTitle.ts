import { useTranslation } from 'react-i18next';
import type { ReportSubject } from '../../features/points';

export function useReportTitle(subject: ReportSubject): string {
  const { t } = useTranslation('reports');
  return subject.kind === 'natal'
    ? t('catalogue.natalTitle')
    : t('catalogue.annualTitle', { year: subject.year });
}
