import type { ReactElement } from 'react';
import { AppText } from '../../../components/atoms/AppText';
import type { Paragraph } from '../../../features/reports';
import { useParagraphFormatter } from '../useParagraphFormatter';

type Props = { paragraphs: Paragraph[] };

export function ParagraphList({ paragraphs }: Props): ReactElement[] {
  const formatParagraph = useParagraphFormatter();
  return paragraphs.map(paragraph => (
    <AppText key={paragraph.key} selectable>
      {formatParagraph(paragraph)}
    </AppText>
  ));
}
