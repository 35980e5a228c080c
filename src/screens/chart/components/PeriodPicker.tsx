import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, type LayoutChangeEvent } from 'react-native';

import { AppText } from '../../../components/atoms/AppText';
import { Badge } from '../../../components/atoms/Badge';
import { Touchable } from '../../../components/atoms/Touchable';
import { PillarGlyphs } from '../../../components/molecules/PillarGlyphs';
import { SectionTitle } from '../../../components/molecules/SectionTitle';
import type { Pillar } from '../../../features/cycle';
import { radius, SCREEN_GUTTER, sizes, spacing, useTheme } from '../../../theme';

export type PeriodOption = {
  value: number;
  label: string;
  caption: string;
  pillar: Pillar | null;
  isCurrent: boolean;
};

type Props = {
  title: string;
  options: PeriodOption[];
  value: number;
  onChange: (value: number) => void;
};

const MIN_TILE_WIDTH = 76;

/** A horizontal row of luck cycles, years or months that opens scrolled to the selected one. */
export function PeriodPicker({ title, options, value, onChange }: Props): ReactElement {
  const { t } = useTranslation('chart');
  const { colors } = useTheme();
  const scrollRef = useRef<ScrollView>(null);
  const tileOffsetsRef = useRef<Record<number, number>>({});

  // A scroll offset is clamped to the current layout, so each layout event repeats the scroll.
  function scrollToSelectedTile(): void {
    const tileOffset = tileOffsetsRef.current[value] ?? 0;
    const x = Math.max(0, tileOffset - SCREEN_GUTTER - MIN_TILE_WIDTH);
    scrollRef.current?.scrollTo({ x, animated: false });
  }

  function recordTileOffset(option: PeriodOption, { nativeEvent }: LayoutChangeEvent): void {
    tileOffsetsRef.current[option.value] = nativeEvent.layout.x;
    scrollToSelectedTile();
  }

  return (
    <>
      <SectionTitle title={title} />
      <ScrollView
        ref={scrollRef}
        horizontal
        onLayout={scrollToSelectedTile}
        onContentSizeChange={scrollToSelectedTile}
        role="radiogroup"
        aria-label={title}
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.tiles}
      >
        {options.map(option => (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
            onLayout={event => recordTileOffset(option, event)}
            style={[
              styles.tile,
              {
                backgroundColor: colors.surfaceBright,
                borderColor: option.value === value ? colors.onSurface : colors.surfaceBright,
              },
            ]}
          >
            <AppText variant="captionStrong">{option.label}</AppText>
            {option.pillar && <PillarGlyphs pillar={option.pillar} />}
            {option.isCurrent ? (
              <Badge tone="gold" label={t('now')} />
            ) : (
              <AppText variant="caption" color="onSurfaceVariant" style={styles.caption}>
                {option.caption}
              </AppText>
            )}
          </Touchable>
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -SCREEN_GUTTER },
  tiles: { gap: spacing.xs, paddingHorizontal: SCREEN_GUTTER },
  tile: {
    minWidth: MIN_TILE_WIDTH,
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.xs,
    borderWidth: sizes.focusRing,
    borderRadius: radius.row,
  },
  caption: { paddingVertical: spacing.xxs },
});
