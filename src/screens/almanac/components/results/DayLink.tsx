import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../../../components/atoms/Icon';
import { Row } from '../../../../components/atoms/Stack';
import { Touchable } from '../../../../components/atoms/Touchable';
import type { AlmanacDay } from '../../../../features/almanac';
import { DayHeading } from '../DayHeading';

type Props = { day: AlmanacDay };

/** The heading of a result, which opens the whole day. */
export function DayLink({ day }: Props): ReactElement {
  const { t } = useTranslation('almanac');
  const { navigate } = useNavigation();
  return (
    <Touchable
      accessibilityHint={t('day.open')}
      onPress={() => navigate('AlmanacDay', { date: day.date })}
    >
      <Row gap="xs">
        <DayHeading day={day} format="full" />
        <Icon icon={ChevronRight} color="outline" />
      </Row>
    </Touchable>
  );
}
