import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/atoms/AppText';
import { Row, Stack } from '../../../components/atoms/Stack';
import { HeroCard } from '../../../components/molecules/HeroCard';
import { BranchGlyph, PillarGlyphs, StemGlyph } from '../../../components/molecules/PillarGlyphs';
import { ZodiacArtwork } from '../../../components/molecules/ZodiacArtwork';
import { COLUMN_LABEL_PROPS } from '../../../components/organisms/chart/pillarLabels';
import { PILLAR_POSITIONS } from '../../../features/chart';
import { getYearPillar, type Pillar } from '../../../features/cycle';
import type { ReportSubject } from '../../../features/points';
import type { BirthData } from '../../../features/records';
import { useBirthSummary } from '../useBirthSummary';
import { YearRange } from './YearRange';

type Props = { subject: ReportSubject; birth: BirthData; pillars: Pillar[] };

const ARTWORK_SIZE = 72;

export function ReportHero({ subject, birth, pillars }: Props): ReactElement {
  return (
    <HeroCard>
      {subject.kind === 'natal' ? (
        <NatalCover birth={birth} pillars={pillars} />
      ) : (
        <AnnualCover solarYear={subject.year} />
      )}
    </HeroCard>
  );
}

function NatalCover({ birth, pillars }: Omit<Props, 'subject'>): ReactElement {
  const { t } = useTranslation('chart');
  const birthSummary = useBirthSummary(birth);
  return (
    <>
      <Row gap="xxs" align="flex-end">
        {pillars.map(({ stem, branch }, pillarIndex) => (
          <Stack key={pillarIndex} gap="none" align="center" isFlexible>
            <AppText variant="captionStrong" color="onSurfaceVariant" {...COLUMN_LABEL_PROPS}>
              {t(`positions.${PILLAR_POSITIONS[pillarIndex]}`)}
            </AppText>
            <StemGlyph stem={stem} size="pillar" />
            <BranchGlyph branch={branch} size="pillar" />
          </Stack>
        ))}
      </Row>
      <AppText variant="caption" color="onSurfaceVariant" align="center">
        {birthSummary}
      </AppText>
    </>
  );
}

function AnnualCover({ solarYear }: { solarYear: number }): ReactElement {
  const pillar = getYearPillar(solarYear);
  return (
    <>
      <Row justify="space-between">
        <PillarGlyphs pillar={pillar} size="large" />
        <ZodiacArtwork branch={pillar.branch} size={ARTWORK_SIZE} />
      </Row>
      <YearRange solarYear={solarYear} />
    </>
  );
}
