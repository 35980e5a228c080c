/** The Chinese glyphs of every traditional term, by group. Keys are in the traditional order. */
// prettier-ignore
const TERM_GLYPHS = {
  concept: {
    bazi: '八字', pillar: '柱', year_pillar: '年柱', month_pillar: '月柱', day_pillar: '日柱',
    hour_pillar: '时柱', heavenly_stem: '天干', earthly_branch: '地支', hidden_stem: '藏干',
    sixty_cycle: '六十甲子', yin_yang: '阴阳', five_elements: '五行', day_master: '日主',
    ten_gods: '十神', strength: '旺衰', favorable_element: '喜用神', unfavorable_element: '忌神',
    climate: '调候', follow_chart: '从格', na_yin: '纳音', life_stages: '十二长生', void: '空亡',
    symbolic_stars: '神煞', luck_cycle: '大运', annual_pillar: '流年', monthly_pillar: '流月',
    true_solar_time: '真太阳时', zodiac: '生肖', kua_number: '命卦', almanac: '黄历',
    lunar_calendar: '农历', leap_month: '闰月', solar_term: '节气', double_hour: '时辰',
    day_officer: '建除', lunar_mansion: '二十八宿', auspicious_symbols: '吉神',
    inauspicious_symbols: '凶煞', year_breaker: '岁破', sanniang_days: '三娘煞', luopan: '罗盘',
    mountains: '二十四山', facing: '向', sitting: '坐', flying_stars: '玄空飞星', period: '元运',
    palace: '九宫', base_star: '运星', mountain_star: '山星', water_star: '向星',
    annual_star: '年星', replacement_chart: '替卦', iching: '易经', trigram: '八卦',
    hexagram: '卦', judgement: '卦辞', image: '象', changing_line: '变爻',
    primary_hexagram: '本卦', transformed_hexagram: '之卦', kangxi_strokes: '康熙笔画',
    radical: '部首', five_grids: '五格', three_talents: '三才', palmistry: '手相',
    face_reading: '面相', three_courts: '三停',
  },
  element: { wood: '木', fire: '火', earth: '土', metal: '金', water: '水' },
  stem: {
    yang_wood: '甲', yin_wood: '乙', yang_fire: '丙', yin_fire: '丁', yang_earth: '戊',
    yin_earth: '己', yang_metal: '庚', yin_metal: '辛', yang_water: '壬', yin_water: '癸',
  },
  branch: {
    rat: '子', ox: '丑', tiger: '寅', rabbit: '卯', dragon: '辰', snake: '巳',
    horse: '午', goat: '未', monkey: '申', rooster: '酉', dog: '戌', pig: '亥',
  },
  tenGod: {
    friend: '比肩', rob_wealth: '劫财', eating_god: '食神', hurting_officer: '伤官',
    indirect_wealth: '偏财', direct_wealth: '正财', seven_killings: '七杀', direct_officer: '正官',
    indirect_resource: '偏印', direct_resource: '正印',
  },
  role: { companion: '比劫', output: '食伤', wealth: '财星', officer: '官杀', resource: '印星' },
  lifeStage: {
    birth: '长生', bath: '沐浴', youth: '冠带', office: '临官', peak: '帝旺', decline: '衰',
    sickness: '病', death: '死', tomb: '墓', extinction: '绝', conception: '胎', nurture: '养',
  },
  relation: {
    stem_combination: '五合', combination: '六合', trine: '三合', clash: '冲', harm: '害',
    punishment: '刑',
  },
  star: {
    nobleman: '天乙贵人', academic: '文昌', prosperity: '禄神', goat_blade: '羊刃',
    golden_carriage: '金舆', taiji: '太极贵人', peach_blossom: '桃花', travelling_horse: '驿马',
    canopy: '华盖', general: '将星', robbery: '劫煞', lost_spirit: '亡神', calamity: '灾煞',
    monthly_virtue: '月德', heavenly_virtue: '天德', red_phoenix: '红鸾', heavenly_joy: '天喜',
    solitary: '孤辰', lonesome: '寡宿', commander: '魁罡',
  },
  kuaQuality: {
    vitality: '生气', heavenly_doctor: '天医', longevity: '延年', stability: '伏位',
    mishaps: '祸害', six_killings: '六煞', five_ghosts: '五鬼', total_loss: '绝命',
  },
  solarTerm: {
    minor_cold: '小寒', major_cold: '大寒', start_of_spring: '立春', rain_water: '雨水',
    awakening_of_insects: '惊蛰', spring_equinox: '春分', pure_brightness: '清明',
    grain_rain: '谷雨', start_of_summer: '立夏', grain_buds: '小满', grain_in_ear: '芒种',
    summer_solstice: '夏至', minor_heat: '小暑', major_heat: '大暑', start_of_autumn: '立秋',
    end_of_heat: '处暑', white_dew: '白露', autumn_equinox: '秋分', cold_dew: '寒露',
    frost_descent: '霜降', start_of_winter: '立冬', minor_snow: '小雪', major_snow: '大雪',
    winter_solstice: '冬至',
  },
  officer: {
    establish: '建', remove: '除', full: '满', balance: '平', stable: '定', initiate: '执',
    destruction: '破', danger: '危', success: '成', receive: '收', open: '开', close: '闭',
  },
  mansion: {
    horn: '角', neck: '亢', root: '氐', room: '房', heart: '心', tail: '尾', basket: '箕',
    dipper: '斗', ox: '牛', girl: '女', emptiness: '虚', rooftop: '危', encampment: '室', wall: '壁',
    legs: '奎', bond: '娄', stomach: '胃', hairy_head: '昴', net: '毕', beak: '觜', three_stars: '参',
    well: '井', ghost: '鬼', willow: '柳', star: '星', extended_net: '张', wings: '翼', chariot: '轸',
  },
  trigram: {
    heaven: '乾', lake: '兑', fire: '离', thunder: '震',
    wind: '巽', water: '坎', mountain: '艮', earth: '坤',
  },
  pattern: {
    prosperous: '旺山旺向', reversed: '上山下水', double_facing: '双星到向',
    double_sitting: '双星到坐',
  },
  grid: { heaven: '天格', person: '人格', earth: '地格', outer: '外格', total: '总格' },
} as const;

export type TermGroup = keyof typeof TERM_GLYPHS;
export type TermKey<Group extends TermGroup> = keyof (typeof TERM_GLYPHS)[Group] & string;
/** A group and a key joined by a dot, for example 'tenGod.friend'. */
export type TermId = { [Group in TermGroup]: `${Group}.${TermKey<Group>}` }[TermGroup];

export const TERM_GROUPS = Object.keys(TERM_GLYPHS) as TermGroup[];

/** Returns the keys of a group in the traditional order: getTermKeys('branch')[0] is 'rat'. */
export function getTermKeys<Group extends TermGroup>(group: Group): TermKey<Group>[] {
  return Object.keys(TERM_GLYPHS[group]) as TermKey<Group>[];
}

/** Returns the ID of the term at an index: getTermId('stem', 7) is 'stem.yin_metal'. */
export function getTermId(group: TermGroup, index: number): TermId {
  return `${group}.${getTermKeys(group)[index]}` as TermId;
}

export function listTermIds(group: TermGroup): TermId[] {
  return getTermKeys(group).map(key => `${group}.${key}` as TermId);
}

/** Returns the term in simplified characters. */
export function getTermGlyph(termId: TermId): string {
  const [group, key] = termId.split('.') as [TermGroup, string];
  const glyphs: Record<string, string> = TERM_GLYPHS[group];
  return glyphs[key];
}

export function getTermGroup(termId: TermId): TermGroup {
  return termId.split('.')[0] as TermGroup;
}
