// prettier-ignore
const AUSPICIOUS_SYMBOL_GLYPHS = {
  heavenly_virtue: '天德', monthly_virtue: '月德', heavenly_virtue_companion: '天德合',
  monthly_virtue_companion: '月德合', heavenly_pardon: '天赦', heavenly_wish: '天愿',
  heavenly_grace: '天恩', monthly_grace: '月恩', mother_granary: '母仓', heavenly_granary: '天仓',
  unopposed_union: '不将', four_ministers: '四相', crow_and_bark: '鸣吠',
  crow_and_bark_companion: '鸣吠对', triple_harmony: '三合', fivefold_harmony: '五合',
  sixfold_harmony: '六合', cleansing_spirit: '除神', monthly_clearing: '月空',
  seasonal_yin: '时阴', seasonal_yang: '时阳', seasonal_virtue: '时德', five_riches: '五富',
  vitality: '生气', golden_coffer: '金匮', golden_hall: '金堂', bright_hall: '明堂',
  jade_hall: '玉堂', jade_eaves: '玉宇', yin_virtue: '阴德', yang_virtue: '阳德',
  kings_day: '王日', officials_day: '官日', guardians_day: '守日', ministers_day: '相日',
  peoples_day: '民日', audience_day: '临日', six_courtesies: '六仪', universal_protection: '普护',
  heavenly_joy: '天喜', heavenly_doctor: '天医', heavenly_empress: '天后', heavenly_horse: '天马',
  heavenly_shaman: '天巫', heavenly_talisman: '天符', travelling_horse: '驿马',
  keeper_of_destiny: '司命', continuing_lineage: '续世', blessed_descendants: '益后',
  azure_dragon: '青龙', auspicious_time: '吉期', reverent_peace: '敬安', sage_heart: '圣心',
  essential_peace: '要安', precious_light: '宝光', blessed_virtue: '福德',
  growing_blessings: '福生', relieving_spirit: '解神', yin_spirit: '阴神', release: '解除',
} as const;

// prettier-ignore
const INAUSPICIOUS_SYMBOL_GLYPHS = {
  month_establisher: '月建', month_breaker: '月破', monthly_aversion: '月厌',
  aversion_opposite: '厌对', monthly_obstacle: '月煞', monthly_harm: '月害',
  monthly_punishment: '月刑', monthly_emptiness: '月虚', five_emptinesses: '五虚',
  five_separations: '五离', five_tombs: '五墓', doubled_day: '重日', repeating_day: '复日',
  blood_branch: '血支', blood_taboo: '血忌', impasse: '致死', stagnant_energy: '死气',
  spirit_of_endings: '死神', minor_drain: '小耗', major_drain: '大耗', wandering_mishap: '游祸',
  river_chief: '河魁', dipper_handle: '天罡', heavenly_thief: '天贼', heavenly_prison: '天牢',
  heavenly_bailiff: '天吏', heavenly_punishment: '天刑', heavenly_fire: '天火',
  heavenly_dog: '天狗', white_tiger: '白虎', black_tortoise: '元武', vermilion_bird: '朱雀',
  curved_array: '勾陈', earth_talisman: '土符', earth_palace: '土府', earth_fire: '地火',
  earth_sack: '地囊', robbery_star: '劫煞', calamity_star: '灾煞', great_obstacle: '大煞',
  swaying_star: '招摇', nine_pits: '九坎', nine_scorchings: '九焦', nine_voids: '九空',
  greater_season: '大时', lesser_season: '小时', great_setback: '大败', great_retreat: '大退',
  salt_pool: '咸池', fruitless_journey: '往亡', homecoming_taboo: '归忌',
  eight_concentrations: '八专', eight_winds: '八风', water_striking_dragon: '触水龙',
  four_strikes: '四击', four_idle_days: '四废', four_drains: '四耗', four_scarcities: '四穷',
  four_taboos: '四忌', four_separations: '四离', eight_dragons: '八龙', seven_birds: '七鸟',
  nine_tigers: '九虎', six_snakes: '六蛇', seven_talismans: '七符', solitary_star: '孤辰',
  minor_meeting: '小会', major_meeting: '大会', chasing_ranks: '逐阵', stubborn_course: '行狠',
  lean_year: '岁薄', twisted_course: '了戾', three_mournings: '三丧', spirit_lament: '鬼哭',
  completion_day: '成日', yang_discord: '阳错', yin_discord: '阴错', triple_yin: '三阴',
  yin_position: '阴位', lone_yin: '单阴', pure_yin: '纯阴', spent_yin: '绝阴', lone_yang: '孤阳',
  pure_yang: '纯阳', spent_yang: '绝阳', yin_yang_discord: '阴阳俱错',
  yin_yang_collision: '阴阳击冲', yin_yang_break: '阴阳交破', yin_opposing_yang: '阴道冲阳',
  yang_break_yin_clash: '阳破阴冲', yang_discord_yin_clash: '阳错阴冲',
} as const;

/** The symbols (神煞) of a day. src/data/almanac.json stores indexes in this order. */
export const SYMBOL_GLYPHS = { ...AUSPICIOUS_SYMBOL_GLYPHS, ...INAUSPICIOUS_SYMBOL_GLYPHS };

export type DaySymbol = keyof typeof SYMBOL_GLYPHS;

export function isAuspiciousSymbol(symbol: DaySymbol): boolean {
  return symbol in AUSPICIOUS_SYMBOL_GLYPHS;
}
