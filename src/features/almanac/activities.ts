/** The entries of the do and avoid lists. src/data/almanac.json stores indexes in this order. */
// prettier-ignore
export const ACTIVITY_GLYPHS = {
  wedding: '嫁娶', proposal: '纳采', engagement: '订盟', exchanging_birth_details: '问名',
  welcoming_son_in_law: '纳婿', visiting_brides_parents: '归宁', praying_for_children: '求嗣',
  adding_to_household: '进人口', coming_of_age: '冠笄', dividing_household: '分居',
  meeting_friends: '会亲友', offerings: '祭祀', praying: '祈福', consecration: '开光',
  taoist_rites: '斋醮', thanking_deities: '酬神', rites_for_spirits: '普渡',
  installing_altar: '安香', moving_altar: '出火', making_sacred_images: '塑绘',
  thanking_earth_god: '谢土', cleansing: '解除', bathing: '沐浴', travel: '出行',
  boat_travel: '乘船', moving: '移徙', moving_in: '入宅', retreat: '归岫', placing_bed: '安床',
  making_bed_curtains: '合帐', tailoring: '裁衣', cleaning: '扫舍', haircut: '理发',
  trimming_nails: '整手足甲', seeking_remedies: '求医', treatment: '治病', acupuncture: '针灸',
  visiting_sick: '探病', opening_business: '开市', trading: '交易', signing_contracts: '立券',
  collecting_payments: '纳财', buying_property: '置产', hanging_signboard: '挂匾',
  opening_storehouse: '开仓', dispatching_goods: '出货财', hiring: '雇佣', taking_office: '赴任',
  starting_school: '入学', learning_craft: '习艺', lawsuits: '词讼',
  installing_machinery: '安机械', setting_up_loom: '经络', installing_millstone: '安碓磑',
  carving: '雕刻', building_vehicles: '造车器', building_boats: '造船', renovation: '修造',
  breaking_ground: '动土', laying_foundations: '起基', setting_column_bases: '定磉',
  raising_columns: '竖柱', cutting_mortises: '开柱眼', setting_up_trestles: '架马',
  making_beams: '作梁', raising_roof_beam: '上梁', closing_roof_ridge: '合脊', roofing: '盖屋',
  fitting_doors: '安门', repairing_doors: '修门', fitting_stove: '作灶', building_toilet: '开厕',
  building_storehouse: '造仓', building_temple: '造庙', building_bridge: '造桥',
  dismantling: '拆卸', demolishing_house: '破屋', demolishing_walls: '坏垣',
  repairing_walls: '补垣', decorating_walls: '修饰垣墙', filling_holes: '塞穴',
  levelling_roads: '平治道涂', digging_well: '掘井', digging_pond: '开池',
  digging_channels: '开渠', releasing_water: '放水', building_embankments: '筑堤',
  clearing_ants: '断蚁', planting: '栽种', felling_trees: '伐木', acquiring_livestock: '纳畜',
  grazing: '牧养', training_animals: '教牛马', building_pens: '造畜稠', harvesting_honey: '割蜜',
  catching_pests: '捕捉', hunting: '畋猎', fishing: '取渔', making_nets: '结网', burial: '安葬',
  digging_grave: '破土', encoffining: '入殓', moving_coffin: '移柩', funeral: '行丧',
  reburial: '启钻', starting_mourning: '成服', ending_mourning: '除服', repairing_grave: '修坟',
  erecting_headstone: '立碑', preparing_tomb: '开生坟', making_coffin: '合寿木',
  nothing_else: '馀事勿取', nothing_major: '诸事不宜',
} as const;

export type Activity = keyof typeof ACTIVITY_GLYPHS;

/** Returns true for the two entries that describe the whole day instead of one activity. */
export function isGeneralEntry(activity: Activity): activity is 'nothing_else' | 'nothing_major' {
  return activity === 'nothing_else' || activity === 'nothing_major';
}
