import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HeroCard } from '../../components/molecules/HeroCard';
import { HexagramEmblem } from '../../components/molecules/HexagramEmblem';
import { SectionTitle } from '../../components/molecules/SectionTitle';
import { Screen } from '../../components/organisms/Screen';
import { useHexagramTexts } from '../../hooks/useHexagramTexts';
import { PassageCard } from './components/PassageCard';
import { TrigramsCard } from './components/TrigramsCard';

type Props = StaticScreenProps<{ hexagramNumber: number }>;

export function HexagramDetailScreen({ route }: Props): ReactElement {
  const { t } = useTranslation('iching');
  const { getName, getClassicalText } = useHexagramTexts();
  const { hexagramNumber } = route.params;
  return (
    <Screen
      eyebrow={t('hexagram.number', { number: hexagramNumber })}
      title={getName(hexagramNumber)}
    >
      <HeroCard>
        <HexagramEmblem hexagramNumber={hexagramNumber} />
      </HeroCard>
      <PassageCard hexagramNumber={hexagramNumber} lineIndex={null} />
      <TrigramsCard hexagramNumber={hexagramNumber} />
      <SectionTitle title={t('hexagram.lines')} />
      {getClassicalText(hexagramNumber).lines.map((line, lineIndex) => (
        <PassageCard key={line} hexagramNumber={hexagramNumber} lineIndex={lineIndex} />
      ))}
    </Screen>
  );
}
