import type { StaticScreenProps } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button';
import { EmptyState } from '../../components/molecules/EmptyState';
import { Notice } from '../../components/molecules/Notice';
import { Screen } from '../../components/organisms/Screen';
import { countSavedPeople, MAX_SAVED_PEOPLE } from '../../features/profile';
import { createUuid, SELF_PROFILE_ID, type ProfileData } from '../../features/records';
import { useConfirm } from '../../hooks/useConfirm';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useRecordActions } from '../../hooks/useRecordActions';
import { useRecord, useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { ProfileForm } from './components/ProfileForm';
import { useProfileForm } from './hooks/useProfileForm';

/** Without a profileId, the screen adds a person. */
type Props = StaticScreenProps<{ profileId?: string } | undefined>;

export function ProfileEditScreen({ route }: Props): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const { getRandom } = useServices();
  const requestConfirmation = useConfirm();
  const { saveRecord, deleteRecord } = useRecordActions('profiles');
  const isNew = route.params?.profileId === undefined;
  // A new person's ID is fixed on opening, so that a double tap on Save writes one record.
  const [profileId] = useState(() => route.params?.profileId ?? createUuid(getRandom));
  const isSelf = profileId === SELF_PROFILE_ID;
  const profile = useRecord('profiles', profileId);
  const savedCount = countSavedPeople(useRecords('profiles'));
  // Also fixed on opening, so that a sync never removes a form that is being filled in.
  const [isEditable] = useState(isNew ? savedCount < MAX_SAVED_PEOPLE : profile !== undefined);
  const form = useProfileForm({ initialProfile: profile, isSelf });
  const leaveScreen = useDiscardConfirmation(form.isChanged);
  const [isDeleted, setIsDeleted] = useState(false);
  const editTitle = t(isSelf ? 'edit.selfTitle' : 'edit.personTitle');
  const header = { eyebrow: t('edit.eyebrow'), title: isNew ? t('people.add') : editTitle };

  function saveProfile(data: ProfileData): void {
    saveRecord(profileId, data);
    leaveScreen();
  }

  async function confirmDeletion(name: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('edit.deleteTitle', { name }),
      message: t('edit.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      variant: 'danger',
    });
    if (isConfirmed) {
      setIsDeleted(true);
      deleteRecord(profileId);
      leaveScreen();
    }
  }

  if (!isEditable) {
    return (
      <Screen {...header}>
        <EmptyState
          icon={Users}
          message={t(isNew ? 'people.full' : 'edit.missing')}
          action={{ label: t('common:actions.close'), onPress: leaveScreen }}
        />
      </Screen>
    );
  }
  return (
    <ProfileForm
      {...header}
      form={form}
      introduction={
        !isNew && !profile && !isDeleted && <Notice message={t('edit.deletedElsewhere')} />
      }
      submitLabel={t('common:actions.save')}
      onSubmit={saveProfile}
      secondaryAction={
        profile &&
        !isNew &&
        !isSelf && (
          <Button
            variant="text"
            icon={Trash2}
            label={t('edit.delete')}
            onPress={() => confirmDeletion(profile.name)}
          />
        )
      }
    />
  );
}
