import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/atoms/AppText';
import { Row, Stack } from '../../../components/atoms/Stack';
import { Touchable } from '../../../components/atoms/Touchable';
import { HeroCard } from '../../../components/molecules/HeroCard';
import { ListRow } from '../../../components/molecules/ListRow';
import { ScoreBadge } from '../../../components/molecules/ScoreBadge';
import { SectionTitle } from '../../../components/molecules/SectionTitle';
import { AREAS, findBestByArea, listPlannerFortunes } from '../../../features/fortune';
import { useFormatters } from '../../../hooks/useFormatters';
import type { FortuneSubject } from '../../../hooks/useFortuneSubject';
import { AreaIcon } from './AreaIcon';

type Props = { subject: FortuneSubject; date: string };

/** The best day for each area and the totals of fifteen days, from date. */
export function Planner({ subject: { chart, loveStar }, date }: Props): ReactElement {
  const { t } = useTranslation('fortune');
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const fortunes = useMemo(
    () => listPlannerFortunes(chart, date, loveStar),
    [chart, date, loveStar],
  );
  const bestDays = findBestByArea(fortunes);
  return (
    <>
      <HeroCard>
        <Stack gap="xxs">
          <SectionTitle title={t('planner.bestDays')} />
          {AREAS.map(area => (
            <Touchable
              key={area}
              onPress={() => navigation.navigate('FortuneDay', { date: bestDays[area].date })}
            >
              <Row>
                <AreaIcon area={area} />
                <Stack gap="none" isFlexible>
                  <AppText variant="caption" color="onSurfaceVariant">
                    {t(`areas.${area}`)}
                  </AppText>
                  <AppText variant="label">
                    {formatDate(bestDays[area].date, 'weekdayDayMonth')}
                  </AppText>
                </Stack>
                <AppText variant="heading" color="secondary">
                  {bestDays[area].areaScores[area]}
                </AppText>
              </Row>
            </Touchable>
          ))}
        </Stack>
      </HeroCard>
      <SectionTitle title={t('planner.dailyTotals')} />
      {fortunes.map(fortune => (
        <ListRow
          key={fortune.date}
          title={
            fortune.date === date
              ? t('tabs.today')
              : formatDate(fortune.date, 'shortWeekdayDayMonth')
          }
          subtitle={t(`headlines.${fortune.textKeys.headline}`)}
          leading={<ScoreBadge score={fortune.total} />}
          onPress={() => navigation.navigate('FortuneDay', { date: fortune.date })}
        />
      ))}
    </>
  );
}
