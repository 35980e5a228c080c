import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/atoms/AppText';
import { Card } from '../../../components/atoms/Card';
import {
  FacingDrawing,
  HoldingDrawing,
  InterferenceDrawing,
  RingsDrawing,
} from '../../../components/organisms/luopan/guideDrawings';
import { Sheet } from '../../../components/organisms/Sheet';
import { radius, useTheme } from '../../../theme';

type Props = { isOpen: boolean; onClose: () => void };

const STEPS = [
  { key: 'holding', Drawing: HoldingDrawing },
  { key: 'facing', Drawing: FacingDrawing },
  { key: 'rings', Drawing: RingsDrawing },
  { key: 'interference', Drawing: InterferenceDrawing },
] as const;

export function GuideSheet({ isOpen, onClose }: Props): ReactElement {
  const { t } = useTranslation('compass');
  const { colors } = useTheme();
  return (
    <Sheet title={t('guide.title')} isOpen={isOpen} onClose={onClose}>
      {STEPS.map(({ key, Drawing }) => (
        <Card key={key}>
          <View style={[styles.drawing, { backgroundColor: colors.surfaceContainer }]}>
            <Drawing />
          </View>
          <AppText role="heading" variant="bodyStrong">
            {t(`guide.${key}.title`)}
          </AppText>
          <AppText color="onSurfaceVariant">{t(`guide.${key}.body`)}</AppText>
        </Card>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  drawing: { alignItems: 'center', borderRadius: radius.field, overflow: 'hidden' },
});
