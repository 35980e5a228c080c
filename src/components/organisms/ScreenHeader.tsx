import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsCompact } from '../../hooks/useIsCompact';
import { AppText } from '../atoms/AppText';
import { IconButton } from '../atoms/IconButton';
import { Row, Stack } from '../atoms/Stack';

export type ScreenHeaderProps = {
  title: string;
  eyebrow?: string;
  /** Controls at the end of the header, such as IconButtons. */
  actions?: ReactNode;
};

const MAX_LARGE_TITLE_LENGTH = 18;

/** The eyebrow and title, below a back button on every screen but the first of its stack. */
export function ScreenHeader({ title, eyebrow, actions }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const isPushed = useNavigationState(state => state.routes[0].key !== route.key);
  const hasCompactTitle = useIsCompact() || title.length > MAX_LARGE_TITLE_LENGTH;
  const actionRow = actions ? <Row gap="xs">{actions}</Row> : null;
  // Large text leaves no room for the title beside the actions.
  const hasFullWidthTitle = useHasLargeText() && !isPushed && actionRow !== null;
  const heading = (
    <AppText role="heading" variant={hasCompactTitle ? 'compactTitle' : 'title'}>
      {title}
    </AppText>
  );
  return (
    <Stack>
      {isPushed && (
        <Row justify="space-between">
          <IconButton icon={ArrowLeft} label={t('actions.back')} onPress={navigation.goBack} />
          {actionRow}
        </Row>
      )}
      <Row>
        <Stack gap="none" isFlexible>
          {eyebrow !== undefined && (
            <AppText variant="eyebrow" color="secondary">
              {eyebrow}
            </AppText>
          )}
          {!hasFullWidthTitle && heading}
        </Stack>
        {!isPushed && actionRow}
      </Row>
      {hasFullWidthTitle && heading}
    </Stack>
  );
}
