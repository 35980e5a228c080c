import { getCycleIndex, type Pillar } from '../cycle';

/** In cycle order. Each belongs to two consecutive pillars, from 甲子 and 乙丑. */
// prettier-ignore
const NA_YIN_GLYPHS = {
  sea_metal: '海中金', furnace_fire: '炉中火', forest_wood: '大林木', roadside_earth: '路旁土',
  sword_metal: '剑锋金', hilltop_fire: '山头火', ravine_water: '涧下水', rampart_earth: '城头土',
  wax_metal: '白蜡金', willow_wood: '杨柳木', spring_water: '泉中水', rooftop_earth: '屋上土',
  thunderbolt_fire: '霹雳火', pine_wood: '松柏木', river_water: '长流水', sand_metal: '沙中金',
  foothill_fire: '山下火', plain_wood: '平地木', wall_earth: '壁上土', foil_metal: '金箔金',
  lamp_fire: '覆灯火', sky_water: '天河水', highway_earth: '大驿土', jewellery_metal: '钗钏金',
  mulberry_wood: '桑柘木', stream_water: '大溪水', sand_earth: '沙中土', sky_fire: '天上火',
  pomegranate_wood: '石榴木', ocean_water: '大海水',
};

export type NaYin = { key: keyof typeof NA_YIN_GLYPHS; glyphs: string };

const NA_YIN_KEYS = Object.keys(NA_YIN_GLYPHS) as NaYin['key'][];

export function getNaYin(pillar: Pillar): NaYin {
  const key = NA_YIN_KEYS[Math.floor(getCycleIndex(pillar) / 2)];
  return { key, glyphs: NA_YIN_GLYPHS[key] };
}
