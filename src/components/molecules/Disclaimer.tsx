import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../atoms/AppText';

/** The disclaimer as a footnote. */
export function Disclaimer(): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText variant="caption" color="onSurfaceVariant" align="center">
      {t('disclaimer')}
    </AppText>
  );
}
