import { PRODUCT_IDS, PRODUCTS, type ProductId, type Receipt } from '../features/points';
import type { Billing, PurchaseStatus, ShopProduct, Store } from './billing';
import { toBackendError, type BackendError } from './firebase/errors';
import { runWithTimeout } from './firebase/requests';

/** A purchase is finished at the store only after the server has granted it, so none is lost. */
export class StoreBilling implements Billing {
  constructor(
    private readonly store: Store,
    private readonly verifyPurchase: (receipt: Receipt) => Promise<void>,
    private readonly accountToken: string,
  ) {}

  async listProducts(): Promise<ShopProduct[]> {
    const products = await runWithTimeout(() => this.store.listProducts(PRODUCT_IDS));
    return PRODUCT_IDS.flatMap(productId => {
      const product = products.find(candidate => candidate.productId === productId);
      return product ? [{ ...product, ...PRODUCTS[productId] }] : [];
    });
  }

  async purchase(productId: ProductId): Promise<PurchaseStatus> {
    const result = await this.store.purchase(productId, this.accountToken);
    if (result.status !== 'purchased') {
      return result.status;
    }
    const error = await this.submitReceipt(result.receipt);
    if (!error) {
      return 'purchased';
    }
    if (error.reason === 'purchase_pending') {
      return 'pending';
    }
    if (error.isTransient) {
      return 'unconfirmed';
    }
    throw error;
  }

  async restore(): Promise<number> {
    const receipts = await runWithTimeout(() =>
      Promise.all([this.store.listUnfinishedReceipts(), this.store.listMembershipReceipts()]),
    );
    return this.submitReceipts(receipts.flat());
  }

  async resubmitUnfinished(): Promise<number> {
    return this.submitReceipts(await this.store.listUnfinishedReceipts());
  }

  /** Resolves to the failure, or to null on success. */
  private async submitReceipt(receipt: Receipt): Promise<BackendError | null> {
    try {
      await this.verifyPurchase(receipt);
      await this.store.finishPurchase(receipt);
      return null;
    } catch (error) {
      return toBackendError(error);
    }
  }

  /** A refusal does not block the other receipts, and is thrown only if none was accepted. */
  private async submitReceipts(receipts: Receipt[]): Promise<number> {
    let acceptedCount = 0;
    let refusal: BackendError | null = null;
    for (const receipt of receipts) {
      const error = await this.submitReceipt(receipt);
      if (!error) {
        acceptedCount += 1;
      } else if (error.isTransient) {
        throw error;
      } else {
        refusal = error;
      }
    }
    if (refusal && acceptedCount === 0) {
      throw refusal;
    }
    return acceptedCount;
  }
}
