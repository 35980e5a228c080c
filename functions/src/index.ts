import { createReceiptVerifiers } from './purchases/createReceiptVerifiers';
import { defineVerifyPurchase } from './purchases/verifyPurchase';

export * from './commonFunctions';

export const verifyPurchase = defineVerifyPurchase(createReceiptVerifiers(process.env));
