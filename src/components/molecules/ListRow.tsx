import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Card } from '../atoms/Card';
import { FittedText } from '../atoms/FittedText';
import { Icon } from '../atoms/Icon';
import { IconBadge } from '../atoms/IconBadge';
import { Row, Stack } from '../atoms/Stack';
import { Touchable } from '../atoms/Touchable';

type Props = {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Content that is not interactive. Replaces the chevron. */
  trailing?: ReactNode;
  /** Controls beside the row's own touch target. Replaces the chevron. */
  actions?: ReactNode;
  onPress?: () => void;
  isUserText?: boolean;
};

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  actions,
  onPress,
  isUserText,
}: Props): ReactElement {
  const content = (
    <Row>
      {icon ? <IconBadge icon={icon} /> : leading}
      <Stack gap="none" isFlexible>
        <FittedText variant="bodyStrong" isUserText={isUserText}>
          {title}
        </FittedText>
        {subtitle !== undefined && (
          <FittedText variant="bodySmall" color="onSurfaceVariant">
            {subtitle}
          </FittedText>
        )}
      </Stack>
      {trailing}
      {onPress && !trailing && !actions && <Icon icon={ChevronRight} color="outline" />}
    </Row>
  );
  return (
    <Card padding="none">
      <Row gap="xs" style={styles.row}>
        {onPress ? (
          <Touchable onPress={() => onPress()} style={styles.content}>
            {content}
          </Touchable>
        ) : (
          <View style={styles.content}>{content}</View>
        )}
        {actions}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.sm },
  content: {
    flex: 1,
    minHeight: 56,
    justifyContent: 'center',
    paddingLeft: spacing.md,
    paddingVertical: spacing.sm,
  },
});
