import { PRODUCTS } from '../../src/features/points';
import type { ProductId, Receipt } from '../../src/features/points';
import type { Store, StoreProduct, StorePurchaseResult } from '../../src/services/billing';
import { encodeFakeReceipt } from './fakeReceipt';
import type { FakeTransaction } from './fakeReceipt';

const MS_PER_DAY = 86_400_000;
const PERIOD_DAY_COUNTS = { month: 30, year: 365 };
const PRICES: Record<ProductId, string> = {
  points_100: '$0.99',
  points_500: '$3.99',
  points_1200: '$7.99',
  membership_monthly: '$4.99',
  membership_yearly: '$39.99',
};

/** An in-memory store that charges nothing. */
export class FakeStore implements Store {
  /** The result of the following purchases. */
  purchaseStatus: StorePurchaseResult['status'] = 'purchased';

  private pendingTransactions: FakeTransaction[] = [];
  private unfinishedReceipts: Receipt[] = [];
  private membership: FakeTransaction | null = null;

  async listProducts(productIds: readonly ProductId[]): Promise<StoreProduct[]> {
    return productIds.map(productId => ({ productId, localizedPrice: PRICES[productId] }));
  }

  async purchase(productId: ProductId, accountToken: string): Promise<StorePurchaseResult> {
    const transaction = createTransaction(productId, accountToken);
    if (this.purchaseStatus === 'purchased') {
      return { status: 'purchased', receipt: this.completePayment(transaction) };
    }
    if (this.purchaseStatus === 'pending') {
      this.pendingTransactions.push(transaction);
    }
    return { status: this.purchaseStatus };
  }

  async listUnfinishedReceipts(): Promise<Receipt[]> {
    return [...this.unfinishedReceipts];
  }

  async listMembershipReceipts(): Promise<Receipt[]> {
    return this.membership ? [encodeFakeReceipt(this.membership)] : [];
  }

  async finishPurchase(receipt: Receipt): Promise<void> {
    this.unfinishedReceipts = this.unfinishedReceipts.filter(
      ({ token }) => token !== receipt.token,
    );
  }

  /** Completes the payment of every pending purchase, as a store does while the app is closed. */
  approvePendingPurchases(): void {
    this.pendingTransactions.splice(0).forEach(transaction => this.completePayment(transaction));
  }

  renewMembership(expiresAtMs: number): void {
    this.membership = this.membership && { ...this.membership, expiresAtMs };
  }

  private completePayment(transaction: FakeTransaction): Receipt {
    if (transaction.expiresAtMs !== null) {
      this.membership = transaction;
    }
    const receipt = encodeFakeReceipt(transaction);
    this.unfinishedReceipts.push(receipt);
    return receipt;
  }
}

function createTransaction(productId: ProductId, accountToken: string): FakeTransaction {
  const product = PRODUCTS[productId];
  return {
    transactionId: `${Date.now()}-${Math.random()}`,
    productId,
    accountToken,
    expiresAtMs:
      product.kind === 'membership'
        ? Date.now() + PERIOD_DAY_COUNTS[product.period] * MS_PER_DAY
        : null,
  };
}
