import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../../components/atoms/AppText';
import { Row, Stack } from '../../../../components/atoms/Stack';
import { HeroCard } from '../../../../components/molecules/HeroCard';
import { ZodiacArtwork } from '../../../../components/molecules/ZodiacArtwork';
import { useFormatters } from '../../../../hooks/useFormatters';
import type { SearchDraft } from '../../searchDraft';

type Props = { draft: SearchDraft; matchCount: number; dayCount: number };

const ARTWORK_SIZE = 28;

export function ResultsHero({ draft, matchCount, dayCount }: Props): ReactElement {
  const { t } = useTranslation('almanac');
  const { formatDate, formatNumber } = useFormatters();
  const { range, participants } = draft;
  return (
    <HeroCard watermark="吉">
      <Row gap="md">
        <AppText variant="display" color="secondary" style={styles.count}>
          {matchCount}
        </AppText>
        <Stack gap="xxs" isFlexible>
          <Row gap="xxs" canWrap>
            <AppText variant="label">{formatDate(range.startDate, 'medium')} –</AppText>
            <AppText variant="label">{formatDate(range.endDate, 'medium')}</AppText>
          </Row>
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {t('results.summary', { dayCount: formatNumber(dayCount) })}
          </AppText>
          <Row gap="xxs" canWrap>
            {participants.map(({ id, branch }) => (
              <ZodiacArtwork key={id} branch={branch} size={ARTWORK_SIZE} />
            ))}
          </Row>
        </Stack>
      </Row>
      <AppText variant="caption" color="onSurfaceVariant">
        {t('results.rankingNote')}
      </AppText>
    </HeroCard>
  );
}

const styles = StyleSheet.create({ count: { flexShrink: 0 } });
