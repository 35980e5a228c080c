import type { Product, ProductId, Receipt } from '../features/points';

export type StoreProduct = { productId: ProductId; localizedPrice: string };

/** pending: the store awaits a payment or an approval, and delivers the receipt later. */
export type StorePurchaseResult =
  { status: 'purchased'; receipt: Receipt } | { status: 'cancelled' | 'pending' | 'failed' };

export type PurchaseStatus = StorePurchaseResult['status'];

/** The platform's own billing: StoreKit or Google Play Billing. */
export interface Store {
  listProducts(productIds: readonly ProductId[]): Promise<StoreProduct[]>;
  /** accountToken is StoreKit's appAccountToken and Google Play's obfuscated account ID. */
  purchase(productId: ProductId, accountToken: string): Promise<StorePurchaseResult>;
  /** Returns the receipts of paid purchases for which finishPurchase has not been called. */
  listUnfinishedReceipts(): Promise<Receipt[]>;
  /** Returns the latest receipt of each active subscription. */
  listMembershipReceipts(): Promise<Receipt[]>;
  finishPurchase(receipt: Receipt): Promise<void>;
}

export type ShopProduct = StoreProduct & Product;

/** Purchases that the verifyPurchase callable has confirmed. */
export interface Billing {
  listProducts(): Promise<ShopProduct[]>;
  purchase(productId: ProductId): Promise<PurchaseStatus>;
  /** Submits every unfinished purchase and active membership, and returns how many were accepted. */
  restore(): Promise<number>;
}
