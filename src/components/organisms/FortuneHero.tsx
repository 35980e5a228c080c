import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { BRANCH_GLYPHS } from '../../features/cycle';
import type { Fortune } from '../../features/fortune';
import { estimateMinLabelWidth } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Row, Stack } from '../atoms/Stack';
import { HeroCard } from '../molecules/HeroCard';
import { TotalRing } from '../molecules/TotalRing';

type Props = {
  fortune: Fortune;
  title: string;
  summary: string;
  /** A control below the summary. */
  link?: ReactNode;
  /** Content across the bottom of the card. */
  children?: ReactNode;
};

const MIN_SUMMARY_WIDTH = 140;

/** The total of a day, a month or a year. Its meaning wraps below it when it does not fit beside it. */
export function FortuneHero({ fortune, title, summary, link, children }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  const minTextWidth = Math.max(
    MIN_SUMMARY_WIDTH * fontScale,
    estimateMinLabelWidth([title], fontScale, 'heading'),
  );
  return (
    <HeroCard watermark={BRANCH_GLYPHS[fortune.pillar.branch]}>
      <Row gap="md" canWrap>
        <TotalRing total={fortune.total} />
        <Stack gap="xxs" style={[styles.text, { flexBasis: minTextWidth }]}>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {summary}
          </AppText>
          {link}
        </Stack>
      </Row>
      {children}
    </HeroCard>
  );
}

const styles = StyleSheet.create({ text: { flexGrow: 1, flexShrink: 1 } });
