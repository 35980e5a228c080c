import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/atoms/AppText';
import { Card } from '../../../components/atoms/Card';
import { Row, Stack } from '../../../components/atoms/Stack';
import { ScoreBadge } from '../../../components/molecules/ScoreBadge';
import type { ReportSection } from '../../../features/reports';
import { ParagraphList } from './ParagraphList';
import { TermRow } from './TermRow';

type Props = { section: ReportSection; chapterNumber: number };

export function SectionCard({ section, chapterNumber }: Props): ReactElement {
  const { t } = useTranslation('reports');
  return (
    <Card>
      <Row>
        <Stack gap="none" isFlexible>
          <AppText variant="eyebrow" color="secondary">
            {t('reader.chapter', { number: chapterNumber })}
          </AppText>
          <AppText role="heading" variant="compactTitle">
            {t(`sections.${section.titleKey}`)}
          </AppText>
        </Stack>
        {section.score !== undefined && <ScoreBadge score={section.score} />}
      </Row>
      <ParagraphList paragraphs={section.paragraphs} />
      <Stack gap="xs">
        <AppText variant="captionStrong" color="onSurfaceVariant">
          {t('reader.features')}
        </AppText>
        <TermRow termIds={section.termIds} />
      </Stack>
    </Card>
  );
}
