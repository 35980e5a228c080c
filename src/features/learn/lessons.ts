import type { TermId } from '../glossary';

export const LESSON_TOPICS = ['foundations', 'chart', 'calendar', 'compass', 'classics'] as const;
export type LessonTopic = (typeof LESSON_TOPICS)[number];

/** A part of the app that a lesson links to. */
export type LessonFeature =
  | 'chart'
  | 'chartDetail'
  | 'compatibility'
  | 'luckTimeline'
  | 'almanac'
  | 'dateSearch'
  | 'compass'
  | 'flyingStars'
  | 'hexagrams'
  | 'casting'
  | 'nameAnalysis';

type LessonDefinition = {
  topic: LessonTopic;
  /** One simplified character that serves as the lesson's icon. */
  glyph: string;
  feature: LessonFeature;
  termIds: TermId[];
};

/** In reading order. The keys are stored in lessonProgress, so renaming one loses its progress. */
const LESSON_DEFINITIONS = {
  yin_yang: {
    topic: 'foundations',
    glyph: '阴',
    feature: 'chart',
    termIds: ['concept.yin_yang', 'concept.trigram', 'concept.hexagram', 'concept.iching'],
  },
  five_elements: {
    topic: 'foundations',
    glyph: '行',
    feature: 'chart',
    termIds: ['concept.five_elements', 'concept.favorable_element', 'concept.bazi'],
  },
  stems: {
    topic: 'foundations',
    glyph: '干',
    feature: 'chart',
    termIds: ['concept.heavenly_stem', 'concept.five_elements', 'concept.day_master'],
  },
  branches: {
    topic: 'foundations',
    glyph: '支',
    feature: 'chartDetail',
    termIds: [
      'concept.earthly_branch',
      'concept.zodiac',
      'concept.hidden_stem',
      'concept.double_hour',
    ],
  },
  sixty_cycle: {
    topic: 'foundations',
    glyph: '甲',
    feature: 'chartDetail',
    termIds: ['concept.sixty_cycle', 'concept.year_pillar', 'concept.void'],
  },
  four_pillars: {
    topic: 'chart',
    glyph: '柱',
    feature: 'chart',
    termIds: [
      'concept.bazi',
      'concept.year_pillar',
      'concept.month_pillar',
      'concept.day_pillar',
      'concept.hour_pillar',
    ],
  },
  day_master: {
    topic: 'chart',
    glyph: '主',
    feature: 'chart',
    termIds: ['concept.day_master', 'concept.strength', 'concept.hidden_stem'],
  },
  favorable_elements: {
    topic: 'chart',
    glyph: '喜',
    feature: 'chart',
    termIds: [
      'concept.favorable_element',
      'concept.unfavorable_element',
      'concept.climate',
      'concept.follow_chart',
    ],
  },
  ten_gods: {
    topic: 'chart',
    glyph: '神',
    feature: 'chartDetail',
    termIds: ['concept.ten_gods', 'concept.day_master', 'concept.yin_yang'],
  },
  relations: {
    topic: 'chart',
    glyph: '合',
    feature: 'compatibility',
    termIds: [
      'relation.clash',
      'relation.combination',
      'relation.trine',
      'relation.harm',
      'relation.punishment',
    ],
  },
  luck_cycles: {
    topic: 'chart',
    glyph: '运',
    feature: 'luckTimeline',
    termIds: ['concept.luck_cycle', 'concept.annual_pillar', 'concept.monthly_pillar'],
  },
  solar_terms: {
    topic: 'calendar',
    glyph: '节',
    feature: 'almanac',
    termIds: ['concept.solar_term', 'solarTerm.start_of_spring', 'concept.month_pillar'],
  },
  lunar_calendar: {
    topic: 'calendar',
    glyph: '月',
    feature: 'almanac',
    termIds: ['concept.lunar_calendar', 'concept.leap_month', 'concept.zodiac'],
  },
  solar_time: {
    topic: 'calendar',
    glyph: '时',
    feature: 'chart',
    termIds: ['concept.true_solar_time', 'concept.double_hour', 'concept.hour_pillar'],
  },
  almanac: {
    topic: 'calendar',
    glyph: '历',
    feature: 'almanac',
    termIds: [
      'concept.almanac',
      'concept.day_officer',
      'concept.lunar_mansion',
      'concept.auspicious_symbols',
    ],
  },
  date_selection: {
    topic: 'calendar',
    glyph: '吉',
    feature: 'dateSearch',
    termIds: [
      'relation.clash',
      'concept.day_officer',
      'concept.sanniang_days',
      'concept.year_breaker',
    ],
  },
  luopan: {
    topic: 'compass',
    glyph: '罗',
    feature: 'compass',
    termIds: ['concept.luopan', 'concept.mountains', 'concept.trigram'],
  },
  facing: {
    topic: 'compass',
    glyph: '向',
    feature: 'compass',
    termIds: ['concept.facing', 'concept.sitting', 'concept.mountains', 'concept.flying_stars'],
  },
  kua: {
    topic: 'compass',
    glyph: '命',
    feature: 'compass',
    termIds: ['concept.kua_number', 'concept.trigram', 'concept.favorable_element'],
  },
  flying_stars: {
    topic: 'compass',
    glyph: '星',
    feature: 'flyingStars',
    termIds: [
      'concept.palace',
      'concept.period',
      'concept.base_star',
      'concept.mountain_star',
      'concept.water_star',
      'concept.annual_star',
    ],
  },
  river_diagrams: {
    topic: 'classics',
    glyph: '河',
    feature: 'flyingStars',
    termIds: ['concept.five_elements', 'concept.palace', 'concept.flying_stars'],
  },
  book_of_changes: {
    topic: 'classics',
    glyph: '易',
    feature: 'hexagrams',
    termIds: [
      'concept.iching',
      'concept.trigram',
      'concept.hexagram',
      'concept.judgement',
      'concept.image',
    ],
  },
  changing_lines: {
    topic: 'classics',
    glyph: '爻',
    feature: 'casting',
    termIds: ['concept.changing_line', 'concept.primary_hexagram', 'concept.transformed_hexagram'],
  },
  kangxi: {
    topic: 'classics',
    glyph: '字',
    feature: 'nameAnalysis',
    termIds: ['concept.kangxi_strokes', 'concept.radical', 'concept.five_grids'],
  },
} satisfies Record<string, LessonDefinition>;

export type LessonId = keyof typeof LESSON_DEFINITIONS;

export type Lesson = LessonDefinition & {
  id: LessonId;
  /** The position in the reading order, from 1. */
  number: number;
};

const LESSON_IDS = Object.keys(LESSON_DEFINITIONS) as LessonId[];

export function getLesson(lessonId: LessonId): Lesson {
  return {
    ...LESSON_DEFINITIONS[lessonId],
    id: lessonId,
    number: LESSON_IDS.indexOf(lessonId) + 1,
  };
}

export const LESSONS = LESSON_IDS.map(getLesson);
export const LESSON_COUNT = LESSONS.length;

/** Returns the lesson that follows lessonId in the reading order, or undefined after the last. */
export function findNextLesson(lessonId: LessonId): Lesson | undefined {
  return LESSONS[LESSON_IDS.indexOf(lessonId) + 1];
}

/** Returns undefined when completedIds contains every lesson. */
export function findFirstIncompleteLesson(completedIds: ReadonlySet<string>): Lesson | undefined {
  return LESSONS.find(lesson => !completedIds.has(lesson.id));
}
