import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { TermId } from '../../features/glossary';
import { useTerms } from '../../hooks/useTerms';
import { radius, sizes, spacing, useTheme, type ColorRole, type TextVariant } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Glyph } from '../atoms/Glyph';
import { Touchable } from '../atoms/Touchable';

type Props = {
  id: TermId;
  appearance?: 'plain' | 'pill';
  variant?: TextVariant;
  color?: ColorRole;
  /** The side that the glyph and name keep to when they wrap. */
  align?: 'left' | 'right';
};

/** A traditional term as its glyph and translated name. A tap opens its glossary entry. */
export function Term({
  id,
  appearance = 'plain',
  variant = 'label',
  color,
  align,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { getTermName, getDistinctGlyph, openTerm } = useTerms();
  const glyph = getDistinctGlyph(id);
  return (
    <Touchable
      aria-label={getTermName(id)}
      accessibilityHint={t('glossary.openHint')}
      onPress={() => openTerm(id)}
      style={[
        styles.term,
        align === 'right' && styles.rightAligned,
        appearance === 'pill' && [styles.pill, { backgroundColor: colors.surfaceContainer }],
      ]}
    >
      {glyph !== null && (
        <Glyph
          size={variant === 'heading' || variant === 'bodyStrong' ? 'inline' : 'small'}
          color={color ?? 'secondary'}
        >
          {glyph}
        </Glyph>
      )}
      <AppText variant={variant} color={color} align={appearance === 'pill' ? 'center' : align}>
        {getTermName(id)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  term: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-start',
    columnGap: spacing.xxs,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
  },
  rightAligned: { justifyContent: 'flex-end' },
  pill: { justifyContent: 'center', borderRadius: radius.row, paddingHorizontal: spacing.sm },
});
