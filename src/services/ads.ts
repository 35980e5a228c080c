/** failed covers an ad that did not load and one that the user closed early. */
export type RewardedAdResult = 'rewarded' | 'failed';

/** An ad network. The claimPoints callable confirms each reward and enforces the daily limit. */
export interface Ads {
  showRewarded(): Promise<RewardedAdResult>;
}
