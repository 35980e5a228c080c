import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/atoms/AppText';
import { Badge } from '../../../components/atoms/Badge';
import { Card } from '../../../components/atoms/Card';
import { FittedText } from '../../../components/atoms/FittedText';
import { Glyph } from '../../../components/atoms/Glyph';
import { Icon } from '../../../components/atoms/Icon';
import { Row, Stack } from '../../../components/atoms/Stack';
import { READING_PRICE_POINTS } from '../../../features/points';
import type { Reading } from '../../../features/records';
import { useAccount } from '../../../hooks/useAccount';
import { radius, useTheme } from '../../../theme';
import { READING_GLYPHS } from '../readingGlyphs';

type Props = { kind: Reading['kind']; onPress: () => void };

const EMBLEM_SIZE = 56;

/** The card that starts one kind of reading, with its price. */
export function ReadingEntry({ kind, onPress }: Props): ReactElement {
  const { t } = useTranslation('photo');
  const { colors } = useTheme();
  const photoPrice = useAccount()?.isMember
    ? t('readings.included')
    : t('readings.price', { count: READING_PRICE_POINTS });

  return (
    <Card onPress={onPress}>
      <Row>
        <Stack
          aria-hidden
          align="center"
          justify="center"
          style={[styles.emblem, { backgroundColor: colors.heroEnd }]}
        >
          <Glyph size="pillar" color="onHeroAccent" allowFontScaling={false}>
            {READING_GLYPHS[kind]}
          </Glyph>
        </Stack>
        <Stack gap="xxs" align="flex-start" isFlexible>
          <FittedText variant="bodyStrong">{t(`${kind}.title`)}</FittedText>
          {kind === 'name' ? (
            <Badge label={t('readings.free')} />
          ) : (
            <Badge tone="gold" label={photoPrice} />
          )}
        </Stack>
        <Icon icon={ChevronRight} color="outline" />
      </Row>
      <AppText variant="bodySmall" color="onSurfaceVariant">
        {t(`${kind}.summary`)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  emblem: { width: EMBLEM_SIZE, height: EMBLEM_SIZE, borderRadius: radius.field },
});
