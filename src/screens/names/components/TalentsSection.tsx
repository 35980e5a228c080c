import type { LucideIcon } from 'lucide-react-native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import Equal from 'lucide-react-native/icons/equal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/atoms/AppText';
import { Card } from '../../../components/atoms/Card';
import { FittedText } from '../../../components/atoms/FittedText';
import { Glyph } from '../../../components/atoms/Glyph';
import { Icon } from '../../../components/atoms/Icon';
import { Row, Stack } from '../../../components/atoms/Stack';
import { Term } from '../../../components/molecules/Term';
import type { Element, ElementRole } from '../../../features/cycle';
import { getTermGlyph } from '../../../features/glossary';
import { getThreeTalents, type GridKey, type Grids } from '../../../features/names';
import { useTerms } from '../../../hooks/useTerms';
import { sizes, spacing } from '../../../theme';

type Props = { grids: Grids };

/** By a neighbour's role to Person. An arrow points at the element that is fed, a barred one at the controlled. */
const RELATION_ICONS: Record<ElementRole, { heaven: LucideIcon; earth: LucideIcon }> = {
  companion: { heaven: Equal, earth: Equal },
  resource: { heaven: ArrowRight, earth: ArrowLeft },
  output: { heaven: ArrowLeft, earth: ArrowRight },
  officer: { heaven: ArrowRightToLine, earth: ArrowLeftToLine },
  wealth: { heaven: ArrowLeftToLine, earth: ArrowRightToLine },
};

function Talent({ gridKey, element }: { gridKey: GridKey; element: Element }): ReactElement {
  const { getTermName, getDistinctGlyph } = useTerms();
  return (
    <Stack accessible gap="none" align="center" isFlexible>
      <Glyph size="pillar" color={element}>
        {getTermGlyph(`element.${element}`)}
      </Glyph>
      {getDistinctGlyph(`element.${element}`) !== null && (
        <FittedText variant="label" color={element} align="center">
          {getTermName(`element.${element}`)}
        </FittedText>
      )}
      <FittedText variant="caption" color="onSurfaceVariant" align="center">
        {getTermName(`grid.${gridKey}`)}
      </FittedText>
    </Stack>
  );
}

export function TalentsSection({ grids }: Props): ReactElement {
  const { t } = useTranslation('names');
  const { elements, heavenRole, earthRole, flow } = getThreeTalents(grids);
  return (
    <>
      <Term id="concept.three_talents" variant="heading" />
      <Card gap="md">
        <Row gap="none" align="flex-start">
          <Talent gridKey="heaven" element={elements.heaven} />
          <View style={styles.relation}>
            <Icon icon={RELATION_ICONS[heavenRole].heaven} color="outline" />
          </View>
          <Talent gridKey="person" element={elements.person} />
          <View style={styles.relation}>
            <Icon icon={RELATION_ICONS[earthRole].earth} color="outline" />
          </View>
          <Talent gridKey="earth" element={elements.earth} />
        </Row>
        <Stack gap="xxs">
          <AppText variant="bodyStrong">{t(`talents.flows.${flow}`)}</AppText>
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {t(`talents.heaven.${heavenRole}`)}
          </AppText>
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {t(`talents.earth.${earthRole}`)}
          </AppText>
        </Stack>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  // The arrow takes no width from the labels beside it.
  relation: { marginTop: spacing.md, marginHorizontal: -sizes.icon / 2 },
});
