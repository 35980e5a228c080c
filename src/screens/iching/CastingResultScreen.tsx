import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Coins from 'lucide-react-native/icons/coins';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Disclaimer } from '../../components/molecules/Disclaimer';
import { EmptyState } from '../../components/molecules/EmptyState';
import { CastingHero } from '../../components/organisms/CastingHero';
import { Screen } from '../../components/organisms/Screen';
import { resolveCasting } from '../../features/iching';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { getLocalDate } from '../../services/device';
import { CastingReading } from './components/CastingReading';
import { DeleteCastingButton } from './components/DeleteCastingButton';

type Props = StaticScreenProps<{ castingId: string }>;

export function CastingResultScreen({ route }: Props): ReactElement {
  const { t } = useTranslation(['iching', 'common']);
  const navigation = useNavigation();
  const { clock } = useServices();
  const { formatDate } = useFormatters();
  const casting = useRecord('castings', route.params.castingId);
  if (!casting) {
    return (
      <Screen title={t('result.title')}>
        <EmptyState
          icon={Coins}
          message={t('result.missing')}
          action={{ label: t('common:actions.close'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  const result = resolveCasting(casting.lines);
  return (
    <Screen
      eyebrow={formatDate(getLocalDate(clock, casting.createdAt))}
      title={t('result.title')}
      actions={<DeleteCastingButton casting={casting} onDeleted={navigation.goBack} />}
    >
      <CastingHero question={casting.question} result={result} />
      <CastingReading result={result} />
      <Disclaimer />
    </Screen>
  );
}
