import type { Ads, RewardedAdResult } from '../../src/services/ads';

/** An ad network that shows nothing and resolves immediately. */
export class FakeAds implements Ads {
  /** The result of the following ads. */
  result: RewardedAdResult = 'rewarded';
  shownAdCount = 0;

  async showRewarded(): Promise<RewardedAdResult> {
    this.shownAdCount += 1;
    return this.result;
  }
}
