import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/atoms/AppText';
import { FortuneHero } from '../../../components/organisms/FortuneHero';
import { AREAS, getTone, type Fortune } from '../../../features/fortune';
import { AreaCard } from './AreaCard';
import { ExplanationCard } from './ExplanationCard';

type Props = { fortune: Fortune };

/** The theme, factors and area scores of a month or a year. */
export function PeriodDetail({ fortune }: Props): ReactElement {
  const { t } = useTranslation('fortune');
  return (
    <>
      <FortuneHero
        fortune={fortune}
        title={t(`themes.${fortune.theme}.title`)}
        summary={t(`periodTones.${getTone(fortune.total)}`)}
      >
        <AppText>{t(`themes.${fortune.theme}.text`)}</AppText>
      </FortuneHero>
      <ExplanationCard fortune={fortune} isInitiallyExpanded />
      {AREAS.map(area => (
        <AreaCard key={area} fortune={fortune} area={area} />
      ))}
    </>
  );
}
