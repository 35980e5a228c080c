import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../../components/atoms/AppText';
import { Badge } from '../../../../components/atoms/Badge';
import { Glyph } from '../../../../components/atoms/Glyph';
import { Row, Stack } from '../../../../components/atoms/Stack';
import { HeroCard } from '../../../../components/molecules/HeroCard';
import { PillarGlyphs } from '../../../../components/molecules/PillarGlyphs';
import { formatLunarGlyphs, type AlmanacDay } from '../../../../features/almanac';
import { BRANCH_GLYPHS } from '../../../../features/cycle';
import { getTermId } from '../../../../features/glossary';
import { useTerms } from '../../../../hooks/useTerms';
import { useAlmanacText } from '../../hooks/useAlmanacText';

type Props = { day: AlmanacDay };

const PILLAR_KEYS = ['yearPillar', 'monthPillar', 'dayPillar'] as const;

/** The lunar date, the tone that the Day Officer sets, and the three pillars. */
export function DayHero({ day }: Props): ReactElement {
  const { t } = useTranslation('almanac');
  const { getTermName, getTermDefinition } = useTerms();
  const { isChinese, formatLunarDate, getAnimalName, listObservances } = useAlmanacText();
  return (
    <HeroCard watermark={BRANCH_GLYPHS[day.dayPillar.branch]}>
      <Stack gap="xxs">
        <Glyph size="pillar" color="secondary">
          {formatLunarGlyphs(day.lunarDate)}
        </Glyph>
        <Row gap="xs" canWrap>
          {!isChinese && <AppText variant="bodyStrong">{formatLunarDate(day.lunarDate)}</AppText>}
          {listObservances(day).map(name => (
            <Badge key={name} tone="gold" label={name} />
          ))}
        </Row>
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {getTermDefinition(getTermId('officer', day.officer))}
        </AppText>
      </Stack>
      <Row gap="xs" align="flex-start">
        {PILLAR_KEYS.map(key => (
          <Stack key={key} accessible gap="none" isFlexible>
            <AppText variant="captionStrong">{t(`day.${key}`)}</AppText>
            <PillarGlyphs pillar={day[key]} size="medium" />
            <AppText variant="caption" color="onSurfaceVariant">
              {getTermName(getTermId('stem', day[key].stem))}
              {'\n'}
              {getAnimalName(day[key].branch)}
            </AppText>
          </Stack>
        ))}
      </Row>
    </HeroCard>
  );
}
