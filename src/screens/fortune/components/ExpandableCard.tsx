import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/atoms/AppText';
import { Card } from '../../../components/atoms/Card';
import { Icon } from '../../../components/atoms/Icon';
import { Row, Stack } from '../../../components/atoms/Stack';
import { Touchable } from '../../../components/atoms/Touchable';
import { spacing } from '../../../theme';

type Props = {
  /** The content of the first row, before the chevron. */
  header: ReactNode;
  /** Text that is visible in both states. */
  summary?: string;
  accessibilityHint?: string;
  isInitiallyExpanded?: boolean;
  children: ReactNode;
};

export function ExpandableCard({
  header,
  summary,
  accessibilityHint,
  isInitiallyExpanded = false,
  children,
}: Props): ReactElement {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  return (
    <Card gap="none" padding="none">
      <Touchable
        aria-expanded={isExpanded}
        accessibilityHint={accessibilityHint}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Row gap="xs">
          <Row isFlexible>{header}</Row>
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="outline" />
        </Row>
        {summary !== undefined && <AppText color="onSurfaceVariant">{summary}</AppText>}
      </Touchable>
      {isExpanded && <Stack style={styles.content}>{children}</Stack>}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { padding: spacing.md, gap: spacing.xs },
  content: { padding: spacing.md, paddingTop: spacing.none },
});
