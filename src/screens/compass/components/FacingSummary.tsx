import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/atoms/AppText';
import { FittedText } from '../../../components/atoms/FittedText';
import { Glyph } from '../../../components/atoms/Glyph';
import { Row } from '../../../components/atoms/Stack';
import { Touchable } from '../../../components/atoms/Touchable';
import { getOppositeMountain, type Mountain } from '../../../features/compass';
import { getTermGlyph, type TermId } from '../../../features/glossary';
import { useCompassLabels } from '../../../hooks/useCompassLabels';
import { useTerms } from '../../../hooks/useTerms';
import { useTheme } from '../../../theme';

type Props = { facing: Mountain };

function MountainLabel({ termId, mountain }: { termId: TermId; mountain: Mountain }): ReactElement {
  const { t } = useTranslation();
  const { getTermName, openTerm } = useTerms();
  const { script } = useTheme();
  const code = useCompassLabels().getMountainCode(mountain);
  return (
    <Touchable
      accessibilityHint={t('glossary.openHint')}
      onPress={() => openTerm(termId)}
      style={styles.column}
    >
      <FittedText variant="caption" color="onSurfaceVariant">
        {getTermName(termId)}
      </FittedText>
      <Row gap="xxs">
        <Glyph color={mountain.isYang ? 'fire' : 'secondary'} isVerbatim>
          {getTermGlyph(mountain.termId)}
        </Glyph>
        <AppText variant="label">
          {script.usesSystemFont ? code : `${mountain.romanizedName} · ${code}`}
        </AppText>
      </Row>
    </Touchable>
  );
}

/** The facing mountain and the sitting mountain opposite it. */
export function FacingSummary({ facing }: Props): ReactElement {
  return (
    <Row gap="xxs">
      <MountainLabel termId="concept.facing" mountain={facing} />
      <MountainLabel termId="concept.sitting" mountain={getOppositeMountain(facing)} />
    </Row>
  );
}

const styles = StyleSheet.create({ column: { flex: 1 } });
