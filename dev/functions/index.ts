import { defineVerifyPurchase } from '../../functions/src/purchases/verifyPurchase';
import { verifyFakeReceipt } from './verifyFakeReceipt';

export * from '../../functions/src/commonFunctions';

export const verifyPurchase = defineVerifyPurchase({ app_store: verifyFakeReceipt });
