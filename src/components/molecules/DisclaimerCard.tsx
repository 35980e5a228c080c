import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../atoms/AppText';
import { Card } from '../atoms/Card';

type Props = { title: string };

export function DisclaimerCard({ title }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card gap="xxs">
      <AppText role="heading" variant="bodyStrong">
        {title}
      </AppText>
      <AppText variant="bodySmall" color="onSurfaceVariant">
        {t('disclaimer')}
      </AppText>
    </Card>
  );
}
