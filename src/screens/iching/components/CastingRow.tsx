import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/atoms/AppText';
import { Card } from '../../../components/atoms/Card';
import { FittedText } from '../../../components/atoms/FittedText';
import { Row, Stack } from '../../../components/atoms/Stack';
import { Touchable } from '../../../components/atoms/Touchable';
import { LineFigure } from '../../../components/molecules/LineFigure';
import { findChangingLineIndexes, getLinePolarity } from '../../../features/iching';
import type { Casting } from '../../../features/records';
import { useFormatters } from '../../../hooks/useFormatters';
import { useHexagramTexts } from '../../../hooks/useHexagramTexts';
import { useServices } from '../../../hooks/useServices';
import { getLocalDate } from '../../../services/device';
import { DeleteCastingButton } from './DeleteCastingButton';

type Props = { casting: Casting };

const FIGURE_WIDTH = 32;

export const CastingRow = memo(function CastingRow({ casting }: Props): ReactElement {
  const { t } = useTranslation(['iching', 'account']);
  const navigation = useNavigation();
  const { clock } = useServices();
  const { formatDate } = useFormatters();
  const { getName, getNumberedName } = useHexagramTexts();
  const { id, createdAt, lines, primary, transformed, question, syncState } = casting;
  return (
    <Card padding="sm">
      <Row gap="xs">
        <Touchable
          onPress={() => navigation.navigate('CastingResult', { castingId: id })}
          style={styles.summary}
        >
          <Row gap="xs">
            <LineFigure
              lines={lines.map(getLinePolarity)}
              width={FIGURE_WIDTH}
              changingLineIndexes={findChangingLineIndexes(lines)}
            />
            <Stack gap="none" isFlexible>
              <AppText variant="captionStrong" color="secondary">
                {formatDate(getLocalDate(clock, createdAt), 'medium')}
              </AppText>
              <FittedText variant="bodyStrong">{getNumberedName(primary)}</FittedText>
              {transformed !== null && (
                <AppText variant="caption" color="onSurfaceVariant">
                  {t('history.transformed', { name: getName(transformed) })}
                </AppText>
              )}
              {question ? (
                <AppText variant="bodySmall" numberOfLines={2} isUserText>
                  {question}
                </AppText>
              ) : null}
              {syncState === 'refused' && (
                <AppText variant="caption" color="error">
                  {t('account:sync.notSynced')}
                </AppText>
              )}
            </Stack>
          </Row>
        </Touchable>
        <DeleteCastingButton casting={casting} />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({ summary: { flex: 1 } });
