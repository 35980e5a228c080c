import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/atoms/AppText';
import { Card } from '../../../../components/atoms/Card';
import { Row } from '../../../../components/atoms/Stack';
import { Term } from '../../../../components/molecules/Term';
import { useStarTiming } from '../../../../hooks/useStarTiming';
import { spacing } from '../../../../theme';
import { STAR_ROLES } from './starRoles';

export function StarLegend(): ReactElement {
  const { t } = useTranslation('compass');
  const { solarYear, currentPeriod } = useStarTiming();
  return (
    <Card gap="xxs">
      <Row gap="none" canWrap>
        {STAR_ROLES.map(({ termId, color }) => (
          <View key={termId} style={styles.item}>
            <Term id={termId} color={color} variant="captionStrong" />
          </View>
        ))}
      </Row>
      <AppText variant="caption" color="onSurfaceVariant">
        {t('stars.timing', { period: currentPeriod, year: solarYear })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  item: { minWidth: '50%', maxWidth: '100%', paddingRight: spacing.xs },
});
