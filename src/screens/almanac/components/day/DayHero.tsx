import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../../components/atoms/AppText';
import { Badge } from '../../../../components/atoms/Badge';
import { Glyph } from '../../../../components/atoms/Glyph';
import { Row, Stack } from '../../../../components/atoms/Stack';
import { HeroCard } from '../../../../components/molecules/HeroCard';
import { PillarGlyphs } from '../../../../components/molecules/PillarGlyphs';
import {
  EVENT_TYPES,
  formatLunarGlyphs,
  isFavoredDay,
  type AlmanacDay,
} from '../../../../features/almanac';
import { BRANCH_GLYPHS } from '../../../../features/cycle';
import { getTermId } from '../../../../features/glossary';
import { useTerms } from '../../../../hooks/useTerms';
import { useAlmanacText } from '../../hooks/useAlmanacText';

type Props = { day: AlmanacDay };

const PILLAR_KEYS = ['yearPillar', 'monthPillar', 'dayPillar'] as const;

/** The lunar date, the events that the day favours, and the three pillars. */
export function DayHero({ day }: Props): ReactElement {
  const { t } = useTranslation('almanac');
  const { getTermName } = useTerms();
  const { isChinese, joinList, formatLunarDate, getAnimalName, listObservances } = useAlmanacText();
  const eventNames = EVENT_TYPES.filter(eventType => isFavoredDay(day, eventType)).map(eventType =>
    t(`event.${eventType}`),
  );
  return (
    <HeroCard watermark={BRANCH_GLYPHS[day.dayPillar.branch]}>
      <Stack gap="xs">
        <Glyph size="pillar" color="secondary">
          {formatLunarGlyphs(day.lunarDate)}
        </Glyph>
        <Row gap="xs" canWrap>
          {!isChinese && <AppText variant="bodyStrong">{formatLunarDate(day.lunarDate)}</AppText>}
          {listObservances(day).map(name => (
            <Badge key={name} tone="gold" label={name} />
          ))}
        </Row>
        {eventNames.length > 0 && (
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {t('factor.listed', { activities: joinList(eventNames) })}
          </AppText>
        )}
      </Stack>
      <Row gap="xs" align="flex-start">
        {PILLAR_KEYS.map(key => (
          <Stack key={key} accessible gap="none" isFlexible>
            <AppText variant="captionStrong">{t(`day.${key}`)}</AppText>
            <PillarGlyphs pillar={day[key]} size="medium" />
            <AppText variant="caption" color="onSurfaceVariant">
              {getTermName(getTermId('stem', day[key].stem))}
              {isChinese ? ' · ' : '\n'}
              {getAnimalName(day[key].branch)}
            </AppText>
          </Stack>
        ))}
      </Row>
    </HeroCard>
  );
}
