import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/atoms/AppText';
import { Glyph } from '../../../components/atoms/Glyph';
import { Seal } from '../../../components/atoms/Seal';
import { Row, Stack } from '../../../components/atoms/Stack';
import { formatPillar } from '../../../features/cycle';
import { getDayPeriod, type DailyFortune } from '../../../features/fortune';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServices } from '../../../hooks/useServices';
import { getLocalDateTime } from '../../../services/device';

type Props = { name: string; fortune: DailyFortune; isLarge: boolean };

const SEAL_SIZE = 44;
const MAX_LARGE_GREETING_LENGTH = 20;

export function Greeting({ name, fortune, isLarge }: Props): ReactElement {
  const { t } = useTranslation('fortune');
  const { formatDate } = useFormatters();
  const { clock } = useServices();
  const [, localTime] = getLocalDateTime(clock).split('T');
  const greeting = t(`opening.greeting.${getDayPeriod(localTime)}`, { name });
  const hasLargeTitle = isLarge && greeting.length <= MAX_LARGE_GREETING_LENGTH;
  return (
    <Stack gap="md" align="center">
      {isLarge && <Seal size={SEAL_SIZE} />}
      <Stack gap="none" align="center">
        <Row gap="xs">
          <AppText variant="eyebrow" color="secondary">
            {formatDate(fortune.date, 'weekdayDayMonth')}
          </AppText>
          <Glyph aria-hidden size="caption" color="secondary">
            {formatPillar(fortune.pillar)}
          </Glyph>
        </Row>
        <AppText role="heading" variant={hasLargeTitle ? 'title' : 'compactTitle'} align="center">
          {greeting}
        </AppText>
      </Stack>
    </Stack>
  );
}
