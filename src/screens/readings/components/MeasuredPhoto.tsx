import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Polyline } from 'react-native-svg';

import { AppText } from '../../../components/atoms/AppText';
import { Row, Stack } from '../../../components/atoms/Stack';
import type { OverlayPath, ReadingOverlay } from '../../../features/readings';
import type { Photo } from '../../../services/camera';
import { radius, spacing, useTheme, type ColorRole } from '../../../theme';
import { PhotoFrame } from './PhotoFrame';

type Props = { photo: Photo; overlay: ReadingOverlay };

const VIEW_BOX_WIDTH = 300;
/** A taller photo is letterboxed, so that less scrolling is needed to reach the text. */
const MIN_FRAME_ASPECT_RATIO = 3 / 4;

const FEATURE_STYLES: Record<OverlayPath['feature'], { color: ColorRole; width: number }> = {
  outline: { color: 'onSurface', width: 1 },
  measurement: { color: 'secondary', width: 1.5 },
  heart_line: { color: 'fire', width: 3 },
  head_line: { color: 'water', width: 3 },
  life_line: { color: 'wood', width: 3 },
};

/** The photo under its measured features, with a legend. It needs the colours of a HeroTheme. */
export function MeasuredPhoto({ photo, overlay }: Props): ReactElement {
  const { t } = useTranslation('photo');
  const { colors } = useTheme();
  const viewBoxHeight = VIEW_BOX_WIDTH / overlay.aspectRatio;
  const features = [...new Set(overlay.paths.map(({ feature }) => feature))];

  function renderPath({ feature, points }: OverlayPath, pathIndex: number): ReactElement {
    const { color, width } = FEATURE_STYLES[feature];
    const vertices = points.map(({ x, y }) => [x * VIEW_BOX_WIDTH, y * viewBoxHeight]);
    return (
      <G key={pathIndex} fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Polyline
          points={vertices.join(' ')}
          stroke={colors.scrim}
          strokeWidth={width + 1.5}
          opacity={0.7}
        />
        <Polyline points={vertices.join(' ')} stroke={colors[color]} strokeWidth={width} />
        {feature === 'measurement' &&
          vertices.map(([x, y], index) => (
            <Circle
              key={index}
              cx={x}
              cy={y}
              r={2.5}
              fill={colors[color]}
              stroke={colors.scrim}
              strokeWidth={0.6}
            />
          ))}
      </G>
    );
  }

  return (
    <Stack>
      <PhotoFrame
        photo={photo}
        label={t('result.overlayLabel')}
        style={{ aspectRatio: Math.max(overlay.aspectRatio, MIN_FRAME_ASPECT_RATIO) }}
      >
        <Svg
          viewBox={`0 0 ${VIEW_BOX_WIDTH} ${viewBoxHeight}`}
          width="100%"
          height="100%"
          style={StyleSheet.absoluteFill}
        >
          {overlay.paths.map(renderPath)}
        </Svg>
      </PhotoFrame>
      <Row canWrap gap="xxs" justify="center">
        {features.map(feature => (
          <Row key={feature} gap="xxs" style={styles.legendItem}>
            <View
              style={[
                styles.legendMark,
                { backgroundColor: colors[FEATURE_STYLES[feature].color] },
              ]}
            />
            <AppText variant="caption" color="onSurfaceVariant">
              {t(`result.legend.${feature}`)}
            </AppText>
          </Row>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  legendItem: { paddingHorizontal: spacing.xxs },
  legendMark: { width: spacing.sm, height: spacing.xxs, borderRadius: radius.pill },
});
