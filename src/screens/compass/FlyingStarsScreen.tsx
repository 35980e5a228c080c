import type { StaticScreenProps } from '@react-navigation/native';
import Grid from 'lucide-react-native/icons/grid-3x3';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/atoms/IconButton';
import { Disclaimer } from '../../components/molecules/Disclaimer';
import { EmptyState } from '../../components/molecules/EmptyState';
import { Notice } from '../../components/molecules/Notice';
import { Screen } from '../../components/organisms/Screen';
import { useConfirm } from '../../hooks/useConfirm';
import { useRecordActions } from '../../hooks/useRecordActions';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { BuildingForm } from './components/stars/BuildingForm';
import { HomeChart } from './components/stars/HomeChart';
import { SavedHomeList } from './components/stars/SavedHomeList';
import { SaveHomeCard } from './components/stars/SaveHomeCard';
import { useHomeEditor, type HomeSource } from './hooks/useHomeEditor';

type Props = StaticScreenProps<HomeSource | undefined>;

export function FlyingStarsScreen({ route }: Props): ReactElement {
  const { t } = useTranslation(['compass', 'common', 'account']);
  const requestConfirmation = useConfirm();
  const { deleteRecord } = useRecordActions('homes');
  const { draft, home, savedHome, saveStatus, hasUnsavedWork, updateDraft, saveHome } =
    useHomeEditor(route.params ?? {});
  const leaveScreen = useDiscardConfirmation(hasUnsavedWork);

  async function deleteHome(homeId: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('homes.deleteTitle'),
      message: t('homes.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      variant: 'danger',
    });
    if (isConfirmed) {
      leaveScreen();
      deleteRecord(homeId);
    }
  }

  return (
    <Screen
      eyebrow={t('stars.eyebrow')}
      title={savedHome?.name ?? t('stars.title')}
      actions={
        savedHome && (
          <IconButton
            icon={Trash}
            label={t('homes.delete')}
            onPress={() => deleteHome(savedHome.id)}
          />
        )
      }
    >
      {savedHome?.syncState === 'refused' && (
        <Notice message={t('account:sync.notSynced')} tone="error" />
      )}
      <BuildingForm draft={draft} onChange={updateDraft} />
      {home ? (
        <>
          <HomeChart home={home} onChange={updateDraft} />
          <SaveHomeCard
            name={draft.name}
            saveStatus={saveStatus}
            onChangeName={name => updateDraft({ name })}
            onSave={saveHome}
          />
          <Disclaimer />
        </>
      ) : (
        <>
          {!savedHome && <SavedHomeList />}
          <EmptyState icon={Grid} message={t('stars.empty')} />
        </>
      )}
    </Screen>
  );
}
