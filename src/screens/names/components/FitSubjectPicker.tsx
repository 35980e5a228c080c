import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionTitle } from '../../../components/molecules/SectionTitle';
import { PersonPicker } from '../../../components/organisms/PersonPicker';
import type { FitSubject } from '../hooks/useFitSubject';

type Props = { subject: FitSubject };

export function FitSubjectPicker({ subject }: Props): ReactElement {
  const { t } = useTranslation('names');
  return (
    <>
      <SectionTitle title={t('fit.title')} />
      <PersonPicker
        label={t('fit.person')}
        profiles={subject.profiles}
        selectedId={subject.profileId}
        onSelect={subject.selectProfile}
      />
    </>
  );
}
