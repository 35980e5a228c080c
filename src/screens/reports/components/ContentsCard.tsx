import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/atoms/AppText';
import { Badge } from '../../../components/atoms/Badge';
import { Card } from '../../../components/atoms/Card';
import { Icon } from '../../../components/atoms/Icon';
import { Row, Stack } from '../../../components/atoms/Stack';
import { Touchable } from '../../../components/atoms/Touchable';
import { SectionTitle } from '../../../components/molecules/SectionTitle';
import type { ReportSection } from '../../../features/reports';
import { sizes, spacing } from '../../../theme';

type Props = {
  sections: ReportSection[];
  /** The number of leading sections that can be opened. The rest are locked. */
  readableCount: number;
  onSelect: (sectionIndex: number) => void;
};

export function ContentsCard({ sections, readableCount, onSelect }: Props): ReactElement {
  const { t } = useTranslation('reports');
  const isPreview = readableCount < sections.length;
  return (
    <Card gap="none">
      <SectionTitle title={t('reader.contents')} />
      {sections.map(({ titleKey }, sectionIndex) => {
        const title = t(`sections.${titleKey}`);
        const isReadable = sectionIndex < readableCount;
        const row = (
          <Row>
            <AppText variant="label" color="secondary" style={styles.number}>
              {sectionIndex + 1}
            </AppText>
            <Row gap="none" justify="space-between" canWrap isFlexible>
              <AppText color={isReadable ? 'onSurface' : 'onSurfaceVariant'}>{title}</AppText>
              {isPreview && isReadable && <Badge tone="gold" label={t('reader.free')} />}
            </Row>
            <Icon icon={isReadable ? ChevronRight : Lock} color="outline" size="smallIcon" />
          </Row>
        );
        return isReadable ? (
          <Touchable
            key={titleKey}
            testID={`contents-${titleKey}`}
            aria-label={title}
            onPress={() => onSelect(sectionIndex)}
          >
            {row}
          </Touchable>
        ) : (
          <Stack
            key={titleKey}
            accessible
            aria-label={t('reader.locked', { title })}
            justify="center"
            style={styles.lockedRow}
          >
            {row}
          </Stack>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  number: { minWidth: spacing.sm },
  lockedRow: { minHeight: sizes.touchTarget },
});
