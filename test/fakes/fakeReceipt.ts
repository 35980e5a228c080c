import type { ProductId, Receipt } from '../../src/features/points';

const TOKEN_PREFIX = 'fake:';

export type FakeTransaction = {
  /** Constant across the renewals of one membership. */
  transactionId: string;
  productId: ProductId;
  accountToken: string;
  expiresAtMs: number | null;
};

/** Returns an unsigned receipt, which only the verifier in dev/functions accepts. */
export function encodeFakeReceipt(transaction: FakeTransaction): Receipt {
  return {
    store: 'app_store',
    productId: transaction.productId,
    token: TOKEN_PREFIX + JSON.stringify(transaction),
  };
}

export function decodeFakeReceipt({ token }: Receipt): FakeTransaction | null {
  return token.startsWith(TOKEN_PREFIX) ? JSON.parse(token.slice(TOKEN_PREFIX.length)) : null;
}
