import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../../components/atoms/AppText';
import { Badge } from '../../../../components/atoms/Badge';
import { Card } from '../../../../components/atoms/Card';
import { Row, Stack } from '../../../../components/atoms/Stack';
import { Notice } from '../../../../components/molecules/Notice';
import { SectionTitle } from '../../../../components/molecules/SectionTitle';
import { Term } from '../../../../components/molecules/Term';
import {
  isAdverseStar,
  isTimelyStar,
  listSuitableRooms,
  type FlyingStarChart,
  type Palace,
} from '../../../../features/flyingStars';
import { useStarTiming } from '../../../../hooks/useStarTiming';
import { spacing } from '../../../../theme';
import { usePalaceReading } from '../../hooks/usePalaceReading';
import { STAR_ROLES } from './starRoles';

type Props = { chart: FlyingStarChart; palace: Palace };

export function PalaceDetails({ chart, palace }: Props): ReactElement {
  const { t } = useTranslation('compass');
  const { currentPeriod } = useStarTiming();
  const { stars, theme } = usePalaceReading(chart, palace);

  return (
    <>
      <Card>
        <SectionTitle title={t(`theme.${theme}.name`)} />
        <AppText>{t(`theme.${theme}.body`)}</AppText>
        <AppText variant="eyebrow" color="secondary">
          {t('palace.suitableRooms')}
        </AppText>
        <Row gap="xs" canWrap>
          {listSuitableRooms(stars, currentPeriod).map(room => (
            <Badge key={room} label={t(`room.${room}`)} />
          ))}
        </Row>
      </Card>
      <Card>
        {STAR_ROLES.map(({ key, termId, color, isMain }) => (
          <Row key={key}>
            <AppText variant="compactTitle" color={color} align="center" style={styles.number}>
              {stars[key]}
            </AppText>
            <Stack gap="none" isFlexible>
              <Row gap="xs" canWrap>
                <Term id={termId} />
                {isMain && isTimelyStar(stars[key], currentPeriod) && (
                  <Badge label={t('palace.timely')} tone="gold" />
                )}
              </Row>
              <AppText variant="bodySmall" color="onSurfaceVariant">
                {t(`starMeaning.${stars[key]}`)}
              </AppText>
            </Stack>
          </Row>
        ))}
        <AppText variant="caption" color="onSurfaceVariant">
          {t('palace.timelyHint')}
        </AppText>
      </Card>
      {isAdverseStar(stars.annualStar, currentPeriod) && (
        <Notice message={t('palace.annualCaution', { star: stars.annualStar })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ number: { minWidth: spacing.lg } });
