import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../../components/atoms/AppText';
import { Glyph } from '../../../../components/atoms/Glyph';
import { Row } from '../../../../components/atoms/Stack';
import { useDistinctGlyphs } from '../../../../hooks/useDistinctGlyphs';
import { radius, spacing, useTheme } from '../../../../theme';

type Props = { entries: { glyph: string; name: string }[] };

/** Activities or symbols, each as its Chinese name beside its translation. */
export function EntryTags({ entries }: Props): ReactElement {
  const { t } = useTranslation('almanac');
  const { colors } = useTheme();
  const selectDistinctGlyphs = useDistinctGlyphs();
  if (entries.length === 0) {
    return <AppText color="onSurfaceVariant">{t('day.emptyList')}</AppText>;
  }
  return (
    <Row gap="xxs" canWrap>
      {entries.map(({ glyph, name }) => (
        <Row key={glyph} gap="xxs" style={[styles.tag, { backgroundColor: colors.surface }]}>
          {selectDistinctGlyphs(glyph, name) !== null && (
            <Glyph aria-hidden size="caption" color="secondary" style={styles.glyph}>
              {glyph}
            </Glyph>
          )}
          <AppText variant="bodySmall">{name}</AppText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  glyph: { flexShrink: 0 },
  tag: {
    maxWidth: '100%',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: radius.small,
  },
});
