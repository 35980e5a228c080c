import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radius, spacing, useTheme } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Icon } from '../atoms/Icon';
import { Row, Stack } from '../atoms/Stack';
import { TONE_COLORS, type Tone } from '../atoms/tones';
import { Touchable } from '../atoms/Touchable';

type Props = {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
};

export function Notice({ message, tone = 'gold', icon, action }: Props): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];
  const isError = tone === 'error';
  useAnnouncement(isError ? message : null);
  return (
    <Row align="flex-start" style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon icon={icon ?? (isError ? CircleAlert : Info)} color={foreground} />
      <Stack gap="none" isFlexible>
        <AppText role={isError ? 'alert' : undefined} variant="bodySmall" color={foreground}>
          {message}
        </AppText>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <AppText variant="label" color={foreground} style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radius.row, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  action: { marginBottom: -spacing.xs },
  actionLabel: { textDecorationLine: 'underline' },
});
