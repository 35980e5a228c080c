import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/atoms/AppText';
import { Icon } from '../../../components/atoms/Icon';
import { Row } from '../../../components/atoms/Stack';
import { Term } from '../../../components/molecules/Term';
import type { Fortune } from '../../../features/fortune';
import { getTermId } from '../../../features/glossary';
import { ExpandableCard } from './ExpandableCard';
import { FactorList } from './FactorList';

type Props = { fortune: Fortune; isInitiallyExpanded?: boolean };

/** The pillar and the factors behind a total score. */
export function ExplanationCard({ fortune, isInitiallyExpanded }: Props): ReactElement {
  const { t } = useTranslation('fortune');
  return (
    <ExpandableCard
      isInitiallyExpanded={isInitiallyExpanded}
      header={
        <>
          <Icon icon={CircleQuestionMark} color="primary" />
          <AppText variant="bodyStrong">{t('explanation.title')}</AppText>
        </>
      }
    >
      <AppText variant="bodySmall" color="onSurfaceVariant">
        {t('explanation.pillar')}
      </AppText>
      <Row gap="xs" canWrap>
        <Term id={getTermId('stem', fortune.pillar.stem)} appearance="pill" />
        <Term id={getTermId('branch', fortune.pillar.branch)} appearance="pill" />
      </Row>
      <FactorList fortune={fortune} scoreKind="total" />
      <AppText variant="caption" color="onSurfaceVariant">
        {t('explanation.note')}
      </AppText>
    </ExpandableCard>
  );
}
