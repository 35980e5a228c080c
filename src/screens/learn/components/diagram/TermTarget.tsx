import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from '../../../../components/atoms/Touchable';
import type { TermId } from '../../../../features/glossary';
import { useTerms } from '../../../../hooks/useTerms';

type Props = { termId?: TermId; style: StyleProp<ViewStyle>; children: ReactNode };

/** A part of a figure that screen readers read as a unit. With termId, a tap opens the glossary. */
export function TermTarget({ termId, style, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { openTerm } = useTerms();
  if (termId === undefined) {
    return (
      <View accessible style={style}>
        {children}
      </View>
    );
  }
  return (
    <Touchable
      accessibilityHint={t('glossary.openHint')}
      onPress={() => openTerm(termId)}
      style={style}
    >
      {children}
    </Touchable>
  );
}
