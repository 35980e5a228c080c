import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CharacterTile } from '../../../components/molecules/CharacterTile';
import { ListRow } from '../../../components/molecules/ListRow';
import { DeleteReadingButton } from '../../../components/organisms/DeleteReadingButton';
import { analyzeName, getReadingName } from '../../../features/names';
import type { Reading } from '../../../features/records';
import { useNumberTexts } from '../hooks/useNumberTexts';

type Props = { reading: Reading; onPress: () => void };

export function NameRow({ reading, onPress }: Props): ReactElement {
  const { t } = useTranslation(['names', 'account']);
  const getNumberText = useNumberTexts();
  const { grids } = analyzeName(getReadingName(reading));
  const summary = grids ? getNumberText(grids.total).title : t('characters.unknown');
  return (
    <ListRow
      leading={<CharacterTile character={[...reading.input].slice(-1).join('')} size="small" />}
      title={reading.input}
      subtitle={reading.syncState === 'refused' ? t('account:sync.notSynced') : summary}
      isUserText
      onPress={onPress}
      actions={<DeleteReadingButton reading={reading} title={reading.input} />}
    />
  );
}
