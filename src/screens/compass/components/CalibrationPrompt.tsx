import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/atoms/AppText';
import { Card } from '../../../components/atoms/Card';
import { Row, Stack } from '../../../components/atoms/Stack';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { CalibrationDrawing } from './guide/drawings';

export function CalibrationPrompt(): ReactElement {
  const { t } = useTranslation('compass');
  useAnnouncement(t('calibration.title'));
  return (
    <Card>
      <Row>
        <CalibrationDrawing />
        <Stack gap="xxs" isFlexible>
          <AppText role="alert" variant="bodyStrong">
            {t('calibration.title')}
          </AppText>
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {t('calibration.body')}
          </AppText>
        </Stack>
      </Row>
    </Card>
  );
}
