import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/atoms/AppText';
import { Card } from '../../../components/atoms/Card';
import { Row, Stack } from '../../../components/atoms/Stack';
import { CalibrationDrawing } from '../../../components/organisms/luopan/guideDrawings';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useIsCompact } from '../../../hooks/useIsCompact';

export function CalibrationPrompt(): ReactElement {
  const { t } = useTranslation('compass');
  const isCompact = useIsCompact();
  const Layout = isCompact ? Stack : Row;
  useAnnouncement(t('calibration.title'));
  return (
    <Card>
      <Layout>
        <CalibrationDrawing />
        <Stack gap="xxs" isFlexible={!isCompact}>
          <AppText role="alert" variant="bodyStrong">
            {t('calibration.title')}
          </AppText>
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {t('calibration.body')}
          </AppText>
        </Stack>
      </Layout>
    </Card>
  );
}
