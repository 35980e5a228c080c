export { AWARD_POINTS, DAILY_AD_LIMIT, READING_PRICE_POINTS, REPORT_PRICE_POINTS } from './amounts';
export type { PointEntry, PointReason } from './amounts';
export { getClaimEntryId, isClaimDateAccepted } from './claims';
export type { PointClaim } from './claims';
export { PRODUCT_IDS, PRODUCTS, STORE_NAMES } from './products';
export type { Product, ProductId, Receipt, StoreName } from './products';
export {
  createReferralCode,
  isReferralCodeWellFormed,
  normalizeReferralCode,
} from './referralCodes';
export type { ReferralStatus } from './referralCodes';
export { FREE_REPORT_REFRESH_COUNT, getReportAccess, selectReportBirth } from './reportAccess';
export type { ReportAccess } from './reportAccess';
export { createReportKey, parseReportKey } from './reportKeys';
export type { ReportSubject } from './reportKeys';
