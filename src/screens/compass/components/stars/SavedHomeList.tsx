import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../../components/molecules/ListRow';
import { SectionTitle } from '../../../../components/molecules/SectionTitle';
import { findMountain } from '../../../../features/compass';
import { useCompassLabels } from '../../../../hooks/useCompassLabels';
import { usePushRoute } from '../../../../hooks/usePushRoute';
import { useSortedHomes } from '../../hooks/useSortedHomes';

export function SavedHomeList(): ReactElement | null {
  const { t } = useTranslation('compass');
  const pushRoute = usePushRoute();
  const { formatDegrees, getPalaceName } = useCompassLabels();
  const homes = useSortedHomes();
  if (homes.length === 0) {
    return null;
  }

  return (
    <>
      <SectionTitle title={t('homes.title')} />
      {homes.map(({ id, name, facingDegrees, period }) => (
        <ListRow
          key={id}
          icon={House}
          title={name}
          isUserText
          subtitle={[
            formatDegrees(facingDegrees),
            getPalaceName(findMountain(facingDegrees).direction),
            t('period.value', { period }),
          ].join(' · ')}
          onPress={() => pushRoute('FlyingStars', { homeId: id })}
        />
      ))}
    </>
  );
}
