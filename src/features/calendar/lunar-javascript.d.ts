/** The parts of lunar-javascript that the app, table generators, tests and benchmarks call. */
declare module 'lunar-javascript' {
  type PillarName = 'Year' | 'Month' | 'Day' | 'Time';
  type TextAttribute = '' | 'ShiShenGan' | 'NaYin' | 'DiShi' | 'XunKong';
  type ListAttribute = 'HideGan' | 'ShiShenZhi';

  export type EightChar = Record<`get${PillarName}${TextAttribute}`, () => string> &
    Record<`get${PillarName}${ListAttribute}`, () => string[]> & {
      /** 1 changes the day at 23:00 and 2 at midnight. */
      setSect(sect: 1 | 2): void;
      /** gender is 1 for a man and 0 for a woman. */
      getYun(gender: 0 | 1): {
        getDaYun(): { getGanZhi(): string; getStartAge(): number }[];
      };
    };

  export const ShouXingUtil: {
    /** Returns the days since noon of 2000-01-01 (UTC+8) at an accumulated solar longitude. */
    qiAccurate(longitudeRadians: number): number;
  };

  export const LunarUtil: {
    getDayYi(monthPillar: string, dayPillar: string): string[];
    getDayJi(monthPillar: string, dayPillar: string): string[];
    getDayJiShen(monthBranch: number, dayPillar: string): string[];
    getDayXiongSha(monthBranch: number, dayPillar: string): string[];
  };

  export class Solar {
    static fromYmd(year: number, month: number, day: number): Solar;
    static fromYmdHms(
      year: number,
      month: number,
      day: number,
      hour: number,
      minute: number,
      second: number,
    ): Solar;
    getLunar(): Lunar;
    next(dayCount: number): Solar;
    toYmd(): string;
  }

  export class Lunar {
    static fromYmd(year: number, month: number, day: number): Lunar;
    getSolar(): Solar;
    getYear(): number;
    /** Negative for a leap month. */
    getMonth(): number;
    getDay(): number;
    getEightChar(): EightChar;
    getYearInGanZhiByLiChun(): string;
    getMonthInGanZhi(): string;
    getDayInGanZhi(): string;
    getDayZhiIndex(): number;
    getDayChong(): string;
    getDayYi(): string[];
    getDayJi(): string[];
    getDayJiShen(): string[];
    getDayXiongSha(): string[];
    getDaySha(): string;
    getFestivals(): string[];
    getJieQi(): string;
    getXiu(): string;
    getZhiXing(): string;
  }

  export class LunarYear {
    static fromYear(year: number): LunarYear;
    getJieQiJulianDays(): number[];
    getLeapMonth(): number;
    getMonthsInYear(): { getDayCount(): number; getFirstJulianDay(): number }[];
  }
}
