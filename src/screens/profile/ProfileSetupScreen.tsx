import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText';
import { Notice } from '../../components/molecules/Notice';
import { SignOutButton } from '../../components/organisms/SignOutButton';
import { AWARD_POINTS } from '../../features/points';
import { SELF_PROFILE_ID } from '../../features/records';
import { useRecordActions } from '../../hooks/useRecordActions';
import { ProfileForm } from './components/ProfileForm';
import { useProfileForm } from './hooks/useProfileForm';

/** Shown while the account has no profile. Saving one makes the root navigator open the chart. */
export function ProfileSetupScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const { saveRecord } = useRecordActions('profiles');
  const form = useProfileForm({ isSelf: true });
  return (
    <ProfileForm
      form={form}
      eyebrow={t('setup.eyebrow')}
      title={t('setup.title')}
      introduction={
        <>
          <AppText color="onSurfaceVariant">{t('setup.intro')}</AppText>
          <Notice icon={Gift} message={t('setup.reward', { points: AWARD_POINTS.profile })} />
        </>
      }
      submitLabel={t('setup.submit')}
      onSubmit={profile => saveRecord(SELF_PROFILE_ID, profile)}
      secondaryAction={<SignOutButton />}
    />
  );
}
