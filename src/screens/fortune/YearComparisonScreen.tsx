import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { FittedText } from '../../components/atoms/FittedText';
import { Row, Stack } from '../../components/atoms/Stack';
import { HeroCard } from '../../components/molecules/HeroCard';
import { ListRow } from '../../components/molecules/ListRow';
import { TotalRing } from '../../components/molecules/TotalRing';
import { Screen } from '../../components/organisms/Screen';
import { AREAS, computeYearlyFortune } from '../../features/fortune';
import { useFortuneSubject } from '../../hooks/useFortuneSubject';
import { AreaComparison } from './components/AreaComparison';

export type YearComparisonParams = { firstYear: number; secondYear: number };

export function YearComparisonScreen({
  route,
}: StaticScreenProps<YearComparisonParams>): ReactElement | null {
  const { t } = useTranslation('fortune');
  const navigation = useNavigation();
  const subject = useFortuneSubject();
  if (!subject) {
    return null;
  }

  const { firstYear, secondYear } = route.params;
  const fortunes = [firstYear, secondYear].map(solarYear =>
    computeYearlyFortune(subject.chart, solarYear, subject.loveStar),
  );
  return (
    <Screen
      eyebrow={t('title')}
      title={t('years.comparison', { first: firstYear, second: secondYear })}
    >
      <HeroCard>
        <Row align="flex-start">
          {fortunes.map(({ solarYear, total, theme }) => (
            <Stack key={solarYear} gap="xs" align="center" isFlexible>
              <AppText variant="heading">{solarYear}</AppText>
              <TotalRing total={total} />
              <FittedText variant="bodySmall" color="onSurfaceVariant" align="center">
                {t(`themes.${theme}.title`)}
              </FittedText>
            </Stack>
          ))}
        </Row>
      </HeroCard>
      <Card gap="md">
        {AREAS.map(area => (
          <AreaComparison key={area} area={area} fortunes={fortunes} />
        ))}
      </Card>
      {fortunes.map(({ solarYear, theme }) => (
        <ListRow
          key={solarYear}
          title={String(solarYear)}
          subtitle={t(`themes.${theme}.text`)}
          onPress={() => navigation.navigate('FortuneYear', { solarYear })}
        />
      ))}
    </Screen>
  );
}
