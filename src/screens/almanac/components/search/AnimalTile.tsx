import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FittedText } from '../../../../components/atoms/FittedText';
import { Touchable } from '../../../../components/atoms/Touchable';
import { ZodiacArtwork } from '../../../../components/molecules/ZodiacArtwork';
import { radius, spacing, useTheme } from '../../../../theme';
import { useAlmanacText } from '../../hooks/useAlmanacText';
import type { ChoiceProps } from './SavedPeople';

type Props = ChoiceProps & { branch: number };

const ARTWORK_SIZE = 36;

export function AnimalTile({ branch, isSelected, isDisabled, onPress }: Props): ReactElement {
  const { colors } = useTheme();
  const { getAnimalName } = useAlmanacText();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.tile,
        { backgroundColor: isSelected ? colors.inverseSurface : colors.surfaceBright },
      ]}
    >
      <ZodiacArtwork branch={branch} size={ARTWORK_SIZE} />
      <FittedText
        variant="captionStrong"
        color={isSelected ? 'onInverseSurface' : 'onSurface'}
        align="center"
      >
        {getAnimalName(branch)}
      </FittedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: spacing.xxs,
    padding: spacing.xs,
    borderRadius: radius.row,
  },
});
