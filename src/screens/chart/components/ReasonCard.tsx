import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/atoms/AppText';
import { Badge } from '../../../components/atoms/Badge';
import { Card } from '../../../components/atoms/Card';
import { Row, Stack } from '../../../components/atoms/Stack';
import type { Tone } from '../../../components/atoms/tones';
import { Term } from '../../../components/molecules/Term';
import type { ReasonTone } from '../../../features/compatibility';
import type { Element } from '../../../features/cycle';
import type { TermId } from '../../../features/glossary';

type Props = {
  title: string;
  /** The stem or branch of each person that the reasons compare. */
  signs?: { name: string; termId: TermId; element: Element }[];
  reasons: { tone: ReasonTone; text: string }[];
};

const BADGE_TONES: Record<ReasonTone, Tone> = {
  harmonious: 'gold',
  neutral: 'neutral',
  challenging: 'primary',
};

export function ReasonCard({ title, signs, reasons }: Props): ReactElement {
  const { t } = useTranslation('chart');
  return (
    <Card>
      <AppText role="heading" variant="bodyStrong">
        {title}
      </AppText>
      {signs && (
        <Row gap="xs" align="flex-start">
          {signs.map(({ name, termId, element }, index) => (
            <Stack key={index} gap="xxs" isFlexible>
              <AppText variant="caption" color="onSurfaceVariant" numberOfLines={1} isUserText>
                {name}
              </AppText>
              <Term id={termId} appearance="pill" color={element} />
            </Stack>
          ))}
        </Row>
      )}
      {reasons.map(({ tone, text }, index) => (
        <Stack key={index} accessible gap="xxs" align="flex-start">
          <Badge tone={BADGE_TONES[tone]} label={t(`compatibility.tones.${tone}`)} />
          <AppText variant="bodySmall">{text}</AppText>
        </Stack>
      ))}
    </Card>
  );
}
