export type Product =
  { kind: 'pack'; pointCount: number } | { kind: 'membership'; period: 'month' | 'year' };

/** The product IDs configured in both stores, in display order. Prices come from the store. */
export const PRODUCT_IDS = [
  'points_100',
  'points_500',
  'points_1200',
  'membership_monthly',
  'membership_yearly',
] as const;

export type ProductId = (typeof PRODUCT_IDS)[number];

export const PRODUCTS: Record<ProductId, Product> = {
  points_100: { kind: 'pack', pointCount: 100 },
  points_500: { kind: 'pack', pointCount: 500 },
  points_1200: { kind: 'pack', pointCount: 1200 },
  membership_monthly: { kind: 'membership', period: 'month' },
  membership_yearly: { kind: 'membership', period: 'year' },
};

export const STORE_NAMES = ['app_store', 'google_play'] as const;

export type StoreName = (typeof STORE_NAMES)[number];

/** token is the signed transaction (JWS) on the App Store and the purchase token on Google Play. */
export type Receipt = { store: StoreName; productId: ProductId; token: string };
