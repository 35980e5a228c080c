import { Easing } from 'react-native-reanimated';

const easeOut = Easing.out(Easing.cubic);

/** Configurations for withTiming, which skips the animation when the system requests reduced motion. */
export const motion = {
  press: { duration: 100, easing: easeOut },
  dialog: { duration: 200, easing: easeOut },
  tab: { duration: 220, easing: easeOut },
  hero: { duration: 520, easing: easeOut },
} as const;
