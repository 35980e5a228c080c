import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { CastingResult } from '../../features/iching';
import { useHexagramTexts } from '../../hooks/useHexagramTexts';
import { estimateMinLabelWidth, SCREEN_GUTTER, sizes, spacing } from '../../theme';
import { AppText } from '../atoms/AppText';
import { FittedText } from '../atoms/FittedText';
import { Icon } from '../atoms/Icon';
import { Row, Stack } from '../atoms/Stack';
import { HeroCard } from '../molecules/HeroCard';
import { HexagramEmblem } from '../molecules/HexagramEmblem';

type Props = { question: string | null; result: CastingResult };

/** The two hexagrams are side by side, or one above the other when their names need more width. */
export function CastingHero({ question, result }: Props): ReactElement {
  const { t } = useTranslation(['iching', 'common']);
  const { getNumberedName } = useHexagramTexts();
  const { primary, transformed, changingLineIndexes } = result;
  const numbers = changingLineIndexes.map(index => index + 1).join(t('common:listSeparator'));

  const { width, fontScale } = useWindowDimensions();
  const columnWidth = (width - 4 * SCREEN_GUTTER - sizes.icon) / 2;
  const names = [primary, transformed ?? primary].map(getNumberedName);
  const isHorizontal = estimateMinLabelWidth(names, fontScale, 'label') <= columnWidth;
  const Container = isHorizontal ? Row : Stack;

  function renderHexagram(hexagramNumber: number, markedLineIndexes: number[]): ReactElement {
    return (
      <Stack gap="xxs" isFlexible={isHorizontal}>
        <HexagramEmblem hexagramNumber={hexagramNumber} changingLineIndexes={markedLineIndexes} />
        <FittedText variant="label" align="center">
          {getNumberedName(hexagramNumber)}
        </FittedText>
      </Stack>
    );
  }

  return (
    <HeroCard>
      {question ? (
        <AppText variant="bodyStrong" align="center" isUserText>
          {question}
        </AppText>
      ) : null}
      <Container gap="none" align="stretch">
        {renderHexagram(primary, changingLineIndexes)}
        {transformed !== null && (
          <>
            <View style={isHorizontal ? styles.rightArrow : styles.downArrow}>
              <Icon icon={isHorizontal ? ArrowRight : ArrowDown} color="onSurfaceVariant" />
            </View>
            {renderHexagram(transformed, [])}
          </>
        )}
      </Container>
      <AppText variant="bodySmall" color="onSurfaceVariant" align="center">
        {transformed === null
          ? t('result.noChangingLines')
          : t('result.changingLineNumbers', { numbers })}
      </AppText>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  rightArrow: { paddingTop: spacing.xl },
  downArrow: { alignItems: 'center', paddingVertical: spacing.sm },
});
