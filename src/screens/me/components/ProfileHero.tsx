import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/atoms/AppText';
import { Badge } from '../../../components/atoms/Badge';
import { Button } from '../../../components/atoms/Button';
import { Row, Stack } from '../../../components/atoms/Stack';
import { HeroCard } from '../../../components/molecules/HeroCard';
import { ZodiacArtwork } from '../../../components/molecules/ZodiacArtwork';
import { BRANCH_GLYPHS } from '../../../features/cycle';
import type { Profile } from '../../../features/records';
import { useAccount } from '../../../hooks/useAccount';
import { useChart } from '../../../hooks/useChart';

type Props = { profile: Profile };

export function ProfileHero({ profile }: Props): ReactElement {
  const { t } = useTranslation('account');
  const { navigate } = useNavigation();
  const account = useAccount();
  const [yearPillar] = useChart(profile).pillars;
  return (
    <HeroCard watermark={BRANCH_GLYPHS[yearPillar.branch]}>
      <Row gap="md">
        <ZodiacArtwork branch={yearPillar.branch} size={64} />
        <Stack gap="xxs" align="flex-start" isFlexible>
          <AppText variant="heading" isUserText>
            {profile.name}
          </AppText>
          <AppText
            variant="caption"
            color="onSurfaceVariant"
            numberOfLines={1}
            ellipsizeMode="middle"
          >
            {account?.email}
          </AppText>
          {account?.isMember && <Badge tone="gold" label={t('me.member')} />}
        </Stack>
      </Row>
      <Button
        variant="secondary"
        size="medium"
        icon={Pencil}
        label={t('me.editProfile')}
        onPress={() => navigate('ProfileEdit', { profileId: profile.id })}
      />
    </HeroCard>
  );
}
