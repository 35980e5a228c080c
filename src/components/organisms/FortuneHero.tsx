import type { ReactElement, ReactNode } from 'react';
import { BRANCH_GLYPHS } from '../../features/cycle';
import type { Fortune } from '../../features/fortune';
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

/** The hero card of a day, a month or a year: its total beside its meaning. */
export function FortuneHero({ fortune, title, summary, link, children }: Props): ReactElement {
  return (
    <HeroCard watermark={BRANCH_GLYPHS[fortune.pillar.branch]}>
      <Row gap="md">
        <TotalRing total={fortune.total} />
        <Stack gap="xxs" isFlexible>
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
