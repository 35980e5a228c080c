import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Term } from '../../../components/molecules/Term';
import { HexagramRow } from './HexagramRow';
import { PassageCard } from './PassageCard';
import { TrigramsCard } from './TrigramsCard';

type Props = { kind: 'primary' | 'transformed'; hexagramNumber: number; showsJudgement: boolean };

/** One of the hexagrams of a casting. */
export function HexagramSection({ kind, hexagramNumber, showsJudgement }: Props): ReactElement {
  const { t } = useTranslation('iching');
  return (
    <>
      <Term id={`concept.${kind}_hexagram`} variant="heading" />
      <HexagramRow hexagramNumber={hexagramNumber} subtitle={t('result.allLines')} />
      {showsJudgement && <PassageCard hexagramNumber={hexagramNumber} lineIndex={null} />}
      <TrigramsCard hexagramNumber={hexagramNumber} />
    </>
  );
}
