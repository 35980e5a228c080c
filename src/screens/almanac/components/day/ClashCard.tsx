import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../../components/atoms/AppText';
import { Card } from '../../../../components/atoms/Card';
import { Row, Stack } from '../../../../components/atoms/Stack';
import { ZodiacArtwork } from '../../../../components/molecules/ZodiacArtwork';
import type { AlmanacDay } from '../../../../features/almanac';
import { getTermId } from '../../../../features/glossary';
import { IconLine } from '../IconLine';
import { LabelledTerm } from '../LabelledTerm';
import { UserClashNotice } from '../UserClashNotice';

type Props = { day: AlmanacDay };

const ARTWORK_SIZE = 56;

export function ClashCard({ day }: Props): ReactElement {
  const { t } = useTranslation(['almanac', 'terms']);
  return (
    <Card>
      <Row>
        <ZodiacArtwork branch={day.clashBranch} size={ARTWORK_SIZE} />
        <Stack isFlexible>
          <LabelledTerm label={t('clash.title')} termId={getTermId('branch', day.clashBranch)} />
        </Stack>
      </Row>
      <AppText variant="bodySmall">{t('clash.animal')}</AppText>
      <IconLine icon={Compass} color="secondary">
        {t('clash.direction', { direction: t(`terms:direction.${day.clashDirection}`) })}
      </IconLine>
      <UserClashNotice day={day} />
    </Card>
  );
}
