import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Sun from 'lucide-react-native/icons/sun';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getDerivation, type BirthInput } from '../../../features/chart';
import { radius, spacing, useTheme } from '../../../theme';
import { AppText } from '../../atoms/AppText';
import { Icon } from '../../atoms/Icon';
import { Row, Stack } from '../../atoms/Stack';
import { Touchable } from '../../atoms/Touchable';
import { Notice } from '../../molecules/Notice';
import { Sheet } from '../Sheet';
import { DerivationSteps } from './DerivationSteps';

type Props = { birth: BirthInput };

/** One line that compares clock and solar time. A tap opens the derivation. */
export function SolarTimeSummary({ birth }: Props): ReactElement {
  const { t } = useTranslation('chart');
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const derivation = getDerivation(birth);
  const summary = t(
    birth.timeBasis === 'clock' ? 'derivation.summaryClock' : 'derivation.summary',
    {
      clockTime: derivation.clock.time,
      solarTime: derivation.solar.time,
    },
  );

  return (
    <>
      <Touchable
        onPress={() => setIsOpen(true)}
        style={[styles.pill, { backgroundColor: colors.secondaryContainer }]}
      >
        <Row gap="xs">
          <Icon icon={Sun} color="onSecondaryContainer" />
          <Stack isFlexible>
            <AppText variant="bodySmall" color="onSecondaryContainer">
              {birth.birthTime ? summary : t('derivation.summaryUnknown')}
            </AppText>
          </Stack>
          <Icon icon={ChevronRight} color="onSecondaryContainer" />
        </Row>
      </Touchable>
      {derivation.isAcrossDateLine && <Notice tone="neutral" message={t('derivation.dateLine')} />}
      <Sheet title={t('derivation.title')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <DerivationSteps birth={birth} derivation={derivation} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: radius.row, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
