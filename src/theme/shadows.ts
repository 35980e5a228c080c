export const shadows = {
  card: { boxShadow: '0px 4px 14px rgba(60, 40, 10, 0.05)' },
  hero: { boxShadow: '0px 10px 24px rgba(20, 16, 12, 0.2)' },
  tabBar: { boxShadow: '0px -4px 16px rgba(20, 16, 12, 0.07)' },
} as const;
