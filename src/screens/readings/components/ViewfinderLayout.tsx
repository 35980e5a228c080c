import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../../components/atoms/AppText';
import { HeroTheme } from '../../../components/atoms/HeroTheme';
import { IconButton } from '../../../components/atoms/IconButton';
import { Row, Stack } from '../../../components/atoms/Stack';
import type { PhotoReadingKind } from '../../../features/readings';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { radius, SCREEN_GUTTER, spacing, useTheme } from '../../../theme';
import { CaptureOutline } from './CaptureOutline';

type Props = {
  kind: PhotoReadingKind;
  /** Fills the screen behind everything else. */
  preview: ReactNode;
  /** The content of the bottom panel. */
  children: ReactNode;
};

export function ViewfinderLayout({ kind, preview, children }: Props): ReactElement {
  const { t } = useTranslation(['photo', 'common']);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isActive = useIsScreenActive();
  const scrimStyle = { backgroundColor: colors.scrim };

  return (
    <HeroTheme>
      <Stack isFlexible style={{ backgroundColor: colors.heroEnd }}>
        {isActive && <StatusBar barStyle="light-content" />}
        {preview}
        <Row style={[styles.header, scrimStyle, { paddingTop: insets.top + spacing.md }]}>
          <IconButton
            icon={ArrowLeft}
            label={t('common:actions.back')}
            onPress={navigation.goBack}
          />
          <AppText role="heading" variant="heading">
            {t(`${kind}.title`)}
          </AppText>
        </Row>
        <CaptureOutline kind={kind} />
        <ScrollView
          alwaysBounceVertical={false}
          style={[styles.panel, scrimStyle]}
          contentContainerStyle={styles.panelContent}
        >
          {children}
        </ScrollView>
      </Stack>
    </HeroTheme>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: spacing.sm },
  panel: { flexGrow: 0, borderTopLeftRadius: radius.hero, borderTopRightRadius: radius.hero },
  panelContent: {
    gap: spacing.sm,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
  },
});
