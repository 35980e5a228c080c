import type { Product, ProductId, Receipt } from '../features/points';

export type StoreProduct = { productId: ProductId; localizedPrice: string };

/** pending: the store awaits a payment or an approval, and delivers the receipt later. */
export type StorePurchaseResult =
  { status: 'purchased'; receipt: Receipt } | { status: 'cancelled' | 'pending' | 'failed' };

/** The platform's own billing: StoreKit or Google Play Billing. */
export interface Store {
  listProducts(productIds: readonly ProductId[]): Promise<StoreProduct[]>;
  /** accountToken is StoreKit's appAccountToken and Google Play's obfuscated account ID. */
  purchase(productId: ProductId, accountToken: string): Promise<StorePurchaseResult>;
  /** Returns the receipts of paid purchases for which finishPurchase has not been called. */
  listUnfinishedReceipts(): Promise<Receipt[]>;
  /** Returns the latest receipt of each active subscription. */
  listMembershipReceipts(): Promise<Receipt[]>;
  /** Must be idempotent. */
  finishPurchase(receipt: Receipt): Promise<void>;
}

export type ShopProduct = StoreProduct & Product;

/** unconfirmed: paid, but the server was not reached. The receipt stays unfinished. */
export type PurchaseStatus = StorePurchaseResult['status'] | 'unconfirmed';

/** Purchases that the verifyPurchase callable confirms. */
export interface Billing {
  listProducts(): Promise<ShopProduct[]>;
  purchase(productId: ProductId): Promise<PurchaseStatus>;
  /** Submits every unfinished purchase and active membership. Returns the accepted count. */
  restore(): Promise<number>;
  /** Submits every unfinished purchase. Returns the accepted count. */
  resubmitUnfinished(): Promise<number>;
}
