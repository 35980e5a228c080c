import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/atoms/AppText';
import { Card } from '../../../components/atoms/Card';
import { Row, Stack } from '../../../components/atoms/Stack';
import { HeroCard } from '../../../components/molecules/HeroCard';
import { Term } from '../../../components/molecules/Term';
import type { TermId } from '../../../features/glossary';
import {
  parseReadingText,
  type PhotoReadingKind,
  type ReadingSection,
} from '../../../features/readings';
import { spacing } from '../../../theme';
import { READING_GLYPHS } from '../readingGlyphs';

type Props = { kind: PhotoReadingKind; text: string; illustration?: ReactNode };

const RELATED_TERMS: Record<PhotoReadingKind, TermId[]> = {
  palm: ['concept.palmistry', 'concept.five_elements'],
  face: ['concept.face_reading', 'concept.three_courts'],
};

function renderSection({ title, body, measurement }: ReadingSection): ReactElement {
  if (!title) {
    return (
      <AppText key={body} variant="bodySmall" color="onSurfaceVariant" style={styles.note}>
        {body}
      </AppText>
    );
  }
  return (
    <Card key={body} gap="xs">
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <AppText>{body}</AppText>
      {measurement !== undefined && (
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {measurement}
        </AppText>
      )}
    </Card>
  );
}

/** A stored reading: its first section, the five-element shape, as the hero, then the others. */
export function ReadingArticle({ kind, text, illustration }: Props): ReactElement {
  const [summary, ...sections] = parseReadingText(text);
  return (
    <>
      <HeroCard watermark={illustration ? undefined : READING_GLYPHS[kind]}>
        {illustration}
        <Stack gap="xs">
          <AppText testID="reading-shape" role="heading" variant="compactTitle">
            {summary.title}
          </AppText>
          <AppText color="onSurfaceVariant">{summary.body}</AppText>
        </Stack>
      </HeroCard>
      <Row canWrap gap="xs">
        {RELATED_TERMS[kind].map(id => (
          <Term key={id} id={id} appearance="pill" />
        ))}
      </Row>
      {sections.map(renderSection)}
    </>
  );
}

const styles = StyleSheet.create({ note: { padding: spacing.xxs } });
