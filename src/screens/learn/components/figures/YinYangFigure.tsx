import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle } from 'react-native-svg';
import { AppText } from '../../../../components/atoms/AppText';
import { Card } from '../../../../components/atoms/Card';
import { Row, Stack } from '../../../../components/atoms/Stack';
import { LineFigure } from '../../../../components/molecules/LineFigure';
import { useTheme } from '../../../../theme';
import { Diagram } from '../diagram/Diagram';
import { Taiji } from '../diagram/Taiji';

const POLARITIES = ['yang', 'yin'] as const;

export function YinYangFigure(): ReactElement {
  const { t } = useTranslation('learn');
  const { colors } = useTheme();
  return (
    <Card padding="sm">
      <Diagram
        shapes={
          <>
            <Circle r={120} fill={colors.secondaryContainer} />
            <Taiji radius={104} />
          </>
        }
      />
      <Row justify="space-evenly">
        {POLARITIES.map(polarity => (
          <Stack key={polarity} gap="xs" align="center">
            <LineFigure lines={[polarity]} width={72} />
            <AppText variant="label">{t(`figure.${polarity}`)}</AppText>
          </Stack>
        ))}
      </Row>
    </Card>
  );
}
