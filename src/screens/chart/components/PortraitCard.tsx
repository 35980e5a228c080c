import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/atoms/AppText';
import { Stack } from '../../../components/atoms/Stack';
import { HeroCard } from '../../../components/molecules/HeroCard';
import { Term } from '../../../components/molecules/Term';
import { getStemElement, STEM_GLYPHS } from '../../../features/cycle';
import { getTermKeys } from '../../../features/glossary';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { useTerms } from '../../../hooks/useTerms';

type Props = { dayMaster: number };

export function PortraitCard({ dayMaster }: Props): ReactElement {
  const { t } = useTranslation('chart');
  const { getTermName } = useTerms();
  const isCompact = useIsCompact();
  const stemKey = getTermKeys('stem')[dayMaster];
  return (
    <HeroCard watermark={STEM_GLYPHS[dayMaster]}>
      <Stack gap="none" align="flex-start">
        <AppText variant="eyebrow" color="secondary">
          {getTermName('concept.day_master')}
        </AppText>
        <AppText role="heading" variant={isCompact ? 'compactTitle' : 'title'}>
          {t(`portraits.${stemKey}.title`)}
        </AppText>
        <Term id={`stem.${stemKey}`} variant="bodyStrong" color={getStemElement(dayMaster)} />
        <AppText color="onSurfaceVariant">{t(`portraits.${stemKey}.text`)}</AppText>
      </Stack>
    </HeroCard>
  );
}
