import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { sizes, useTheme, type ColorRole } from '../../theme';

type Props = {
  icon: LucideIcon;
  color?: ColorRole;
  size?: 'smallIcon' | 'icon' | 'largeIcon';
};

/** A decorative icon. The adjacent text or the enclosing control provides the label. */
export function Icon({ icon: Shape, color = 'onSurface', size = 'icon' }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Shape color={colors[color]} size={sizes[size]} />
    </View>
  );
}
