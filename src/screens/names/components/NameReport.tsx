import { useNavigation } from '@react-navigation/native';
import Columns3 from 'lucide-react-native/icons/columns-3';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/atoms/Chip';
import { DeferredContent } from '../../../components/atoms/DeferredContent';
import { Disclaimer } from '../../../components/molecules/Disclaimer';
import { SectionTitle } from '../../../components/molecules/SectionTitle';
import { Term } from '../../../components/molecules/Term';
import { Screen } from '../../../components/organisms/Screen';
import {
  analyzeName,
  createNameReading,
  getReadingName,
  getTonePattern,
  replaceCountedForm,
  splitName,
  type Name,
} from '../../../features/names';
import type { Reading } from '../../../features/records';
import { useRecordActions } from '../../../hooks/useRecordActions';
import { useFitSubject } from '../hooks/useFitSubject';
import { CharacterCard } from './CharacterCard';
import { FitCard } from './FitCard';
import { FitSubjectPicker } from './FitSubjectPicker';
import { GridsSection } from './GridsSection';
import { NameHero } from './NameHero';
import { SoundCard } from './SoundCard';
import { SplitPicker } from './SplitPicker';
import { TalentsSection } from './TalentsSection';
import { UnknownCharactersNotice } from './UnknownCharactersNotice';

type Props = { reading: Reading };

export function NameReport({ reading }: Props): ReactElement {
  const { t } = useTranslation('names');
  const navigation = useNavigation();
  const { saveRecord } = useRecordActions('readings');
  const subject = useFitSubject();
  const name = getReadingName(reading);
  const analysis = analyzeName(name);
  const { characters, surnameLength, grids } = analysis;
  const tonePattern = getTonePattern(characters);

  function updateName(updatedName: Name): void {
    saveRecord(reading.id, createNameReading(updatedName, reading.createdAt));
  }

  function openComparison(): void {
    navigation.navigate('NameComparison', { readingId: reading.id, profileId: subject?.profileId });
  }

  return (
    <Screen
      title={t('title')}
      actions={<Chip icon={Columns3} label={t('compare.action')} onPress={openComparison} />}
    >
      <NameHero analysis={analysis} />
      <UnknownCharactersNotice characters={characters} />
      <SectionTitle title={t('characters.title')} />
      <SplitPicker
        text={reading.input}
        surnameLength={surnameLength}
        onChange={length =>
          length !== surnameLength && updateName(splitName(reading.input, length))
        }
      />
      <Term id="concept.kangxi_strokes" />
      {characters.map((character, index) => (
        <CharacterCard
          key={index}
          character={character}
          onSelectForm={form =>
            updateName({ ...name, countedForms: replaceCountedForm(analysis, index, form) })
          }
        />
      ))}
      <DeferredContent>
        {tonePattern && (
          <>
            <SectionTitle title={t('sound.title')} />
            <SoundCard pattern={tonePattern} />
          </>
        )}
        {grids && <GridsSection analysis={analysis} grids={grids} />}
        {grids && <TalentsSection grids={grids} />}
        {grids && subject && (
          <>
            <FitSubjectPicker subject={subject} />
            <FitCard analysis={analysis} needs={subject.needs} />
          </>
        )}
        <Disclaimer />
      </DeferredContent>
    </Screen>
  );
}
