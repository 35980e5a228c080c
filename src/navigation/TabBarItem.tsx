import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { AppText } from '../components/atoms/AppText';
import { Icon } from '../components/atoms/Icon';
import { Touchable } from '../components/atoms/Touchable';
import { motion, radius, sizes, spacing, useTheme } from '../theme';
import { TABS, type TabName } from './tabs';

type Props = { name: TabName; isSelected: boolean; onPress: () => void };

const CIRCLE_DIAMETER = 46;
const SELECTED_OFFSET = -10;

export function TabBarItem({ name, isSelected, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { icon, labelKey } = TABS[name];
  const timing = motion.tab;
  const raisedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(isSelected ? SELECTED_OFFSET : 0, timing) }],
  }));
  return (
    <Touchable
      testID={name}
      role="tab"
      aria-label={t(labelKey)}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.item}
    >
      <Animated.View
        style={[styles.circle, isSelected && { backgroundColor: colors.primary }, raisedStyle]}
      >
        <Icon icon={icon} color={isSelected ? 'onPrimary' : 'onSurfaceVariant'} />
      </Animated.View>
      <View style={styles.label}>
        <AppText
          variant={isSelected ? 'captionStrong' : 'caption'}
          color={isSelected ? 'primary' : 'onSurfaceVariant'}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.15}
        >
          {t(labelKey)}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    flex: 1,
    height: sizes.tabBar,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: spacing.xs,
  },
  // A long label may extend into the margins of its neighbours.
  label: { alignSelf: 'stretch', alignItems: 'center', marginHorizontal: -spacing.xxs },
  circle: {
    position: 'absolute',
    top: 0,
    width: CIRCLE_DIAMETER,
    height: CIRCLE_DIAMETER,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
