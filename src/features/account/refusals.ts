/** The values of details.reason in a callable's failed-precondition error. */
export type RefusalReason =
  | 'account_deleted'
  | 'account_not_initialized'
  | 'already_claimed'
  | 'daily_limit'
  | 'date_out_of_range'
  | 'insufficient_points'
  | 'invalid_receipt'
  | 'profile_missing'
  | 'purchase_pending'
  | 'receipt_account_mismatch'
  | 'request_expired'
  | 'store_not_configured';
