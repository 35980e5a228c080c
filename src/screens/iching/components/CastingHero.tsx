import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/atoms/AppText';
import { Icon } from '../../../components/atoms/Icon';
import { Row, Stack } from '../../../components/atoms/Stack';
import { HeroCard } from '../../../components/molecules/HeroCard';
import type { CastingResult } from '../../../features/iching';
import { useHexagramTexts } from '../../../hooks/useHexagramTexts';
import { spacing } from '../../../theme';
import { HexagramEmblem } from './HexagramEmblem';

type Props = { question: string | null; result: CastingResult };

export function CastingHero({ question, result }: Props): ReactElement {
  const { t } = useTranslation(['iching', 'common']);
  const { getNumberedName } = useHexagramTexts();
  const { primary, transformed, changingLineIndexes } = result;
  const numbers = changingLineIndexes.map(index => index + 1).join(t('common:listSeparator'));

  function renderHexagram(hexagramNumber: number, markedLineIndexes: number[]): ReactElement {
    return (
      <Stack gap="xxs" isFlexible>
        <HexagramEmblem hexagramNumber={hexagramNumber} changingLineIndexes={markedLineIndexes} />
        <AppText variant="label" align="center">
          {getNumberedName(hexagramNumber)}
        </AppText>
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
      <Row gap="none" align="flex-start">
        {renderHexagram(primary, changingLineIndexes)}
        {transformed !== null && (
          <>
            <View style={styles.arrow}>
              <Icon icon={ArrowRight} color="onSurfaceVariant" />
            </View>
            {renderHexagram(transformed, [])}
          </>
        )}
      </Row>
      <AppText variant="bodySmall" color="onSurfaceVariant" align="center">
        {transformed === null
          ? t('result.noChangingLines')
          : t('result.changingLineNumbers', { numbers })}
      </AppText>
    </HeroCard>
  );
}

const styles = StyleSheet.create({ arrow: { paddingTop: spacing.xl } });
