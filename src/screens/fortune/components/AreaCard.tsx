import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/atoms/AppText';
import { ProgressBar } from '../../../components/atoms/ProgressBar';
import { Row, Stack } from '../../../components/atoms/Stack';
import { MAX_SCORE, type Area, type Fortune } from '../../../features/fortune';
import { AREA_COLORS, AreaIcon } from './AreaIcon';
import { ExpandableCard } from './ExpandableCard';
import { FactorList } from './FactorList';

type Props = { fortune: Fortune; area: Area; passage?: string };

/** One area's score and passage. A tap shows its factors. */
export function AreaCard({ fortune, area, passage }: Props): ReactElement {
  const { t } = useTranslation('fortune');
  const name = t(`areas.${area}`);
  const score = fortune.areaScores[area];
  return (
    <ExpandableCard
      summary={passage}
      accessibilityHint={t('explanation.title')}
      header={
        <>
          <AreaIcon area={area} />
          <Stack gap="xxs" isFlexible>
            <Row justify="space-between">
              <AppText variant="bodyStrong">{name}</AppText>
              <AppText variant="heading">{score}</AppText>
            </Row>
            <Stack aria-hidden>
              <ProgressBar
                label={name}
                value={score}
                maxValue={MAX_SCORE}
                color={AREA_COLORS[area]}
              />
            </Stack>
          </Stack>
        </>
      }
    >
      <FactorList fortune={fortune} scoreKind={area} />
    </ExpandableCard>
  );
}
