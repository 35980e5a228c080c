export const AWARD_POINTS = { checkin: 10, profile: 50, ad: 20, invite: 100 } as const;
export const REPORT_PRICE_POINTS = 100;
export const READING_PRICE_POINTS = 100;
export const DAILY_AD_LIMIT = 5;

export type PointReason = keyof typeof AWARD_POINTS | 'report' | 'reading' | 'purchase';

/** users/{uid}/pointEntries/{id}. Check-ins and ads have a localDate. createdAt is epoch ms. */
export type PointEntry = {
  id: string;
  delta: number;
  reason: PointReason;
  createdAt: number;
  localDate?: string;
};
