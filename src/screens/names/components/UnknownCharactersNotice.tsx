import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/molecules/Notice';
import type { NameCharacter } from '../../../features/names';

type Props = { characters: NameCharacter[] };

export function UnknownCharactersNotice({ characters }: Props): ReactElement | null {
  const { t } = useTranslation('names');
  const unknownCharacters = new Set(
    characters.filter(({ strokeCount }) => strokeCount === null).map(({ typed }) => typed),
  );
  if (unknownCharacters.size === 0) {
    return null;
  }
  return (
    <Notice
      message={t('characters.unknownNotice', { characters: [...unknownCharacters].join(' ') })}
    />
  );
}
