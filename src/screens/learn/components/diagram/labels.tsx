import type { ReactElement, ReactNode } from 'react';
import { AppText } from '../../../../components/atoms/AppText';
import { Glyph } from '../../../../components/atoms/Glyph';
import { COLUMN_LABEL_PROPS } from '../../../../components/organisms/chart/pillarLabels';
import { getTermGlyph, type TermId } from '../../../../features/glossary';
import { useTerms } from '../../../../hooks/useTerms';
import type { ColorRole } from '../../../../theme';

type Props = { color?: ColorRole };

/** Small centred text for a space that cannot widen. */
export function FigureLabel({
  color = 'onSurfaceVariant',
  children,
}: Props & { children: ReactNode }): ReactElement {
  return (
    <AppText variant="caption" color={color} {...COLUMN_LABEL_PROPS}>
      {children}
    </AppText>
  );
}

/** A term's glyph above its translated name. The name is omitted where it repeats the glyph. */
export function TermLabel({ termId, color }: Props & { termId: TermId }): ReactElement {
  const { getTermName, getDistinctGlyph } = useTerms();
  return (
    <>
      <Glyph size="medium" color={color} allowFontScaling={false}>
        {getTermGlyph(termId)}
      </Glyph>
      {getDistinctGlyph(termId) !== null && (
        <FigureLabel color={color}>{getTermName(termId)}</FigureLabel>
      )}
    </>
  );
}
