import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Button } from '../atoms/Button';
import { IconBadge } from '../atoms/IconBadge';
import { Stack } from '../atoms/Stack';

type Props = {
  icon: LucideIcon;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
};

export function EmptyState({ icon, title, message, action }: Props): ReactElement {
  return (
    <Stack align="center" style={styles.container}>
      <IconBadge icon={icon} size="large" />
      {title !== undefined && (
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
      )}
      <AppText color="onSurfaceVariant" align="center">
        {message}
      </AppText>
      {action && <Button size="medium" {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.xl, paddingHorizontal: spacing.md },
});
