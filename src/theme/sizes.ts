export const sizes = {
  touchTarget: 44,
  input: 48,
  largeButton: 52,
  tabBar: 64,
  smallIcon: 16,
  icon: 20,
  largeIcon: 24,
  focusRing: 2,
} as const;
