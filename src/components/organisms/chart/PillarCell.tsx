import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PillarPosition } from '../../../features/chart';
import type { TermId } from '../../../features/glossary';
import { useTerms } from '../../../hooks/useTerms';
import { AppText } from '../../atoms/AppText';
import { Touchable } from '../../atoms/Touchable';

type Props = {
  position: PillarPosition;
  termId: TermId;
  /** Shows the term's name below children. */
  showsName?: boolean;
  /** Read by screen readers after the term's name. */
  extraLabelTermIds?: TermId[];
  children: ReactNode;
};

/** One cell of the pillar grid. A tap opens the glossary entry of termId. */
export function PillarCell({
  position,
  termId,
  showsName = false,
  extraLabelTermIds = [],
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { getTermName, openTerm } = useTerms();
  const labelTermIds: TermId[] = [`concept.${position}_pillar`, termId, ...extraLabelTermIds];
  return (
    <Touchable
      aria-label={labelTermIds.map(getTermName).join(t('listSeparator'))}
      accessibilityHint={t('glossary.openHint')}
      onPress={() => openTerm(termId)}
      style={styles.cell}
    >
      {children}
      {showsName && (
        <AppText variant="caption" color="onSurfaceVariant" align="center">
          {getTermName(termId)}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    paddingHorizontal: 2,
  },
});
