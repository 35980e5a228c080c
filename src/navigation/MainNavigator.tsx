import { useEffectEvent, useLayoutEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpeningVisibility } from '../hooks/useOpeningVisibility';
import { usePurchaseRecovery } from '../hooks/usePurchaseRecovery';
import { OpeningScreen } from '../screens/opening/OpeningScreen';
import { AppTabs } from './AppTabs';

type Props = {
  /** A profile that was just saved leads to its chart instead of the Opening screen. */
  isNewProfile: boolean;
};

/** The Opening screen covers the tabs instead of replacing them, so a new day discards no open form. */
export function MainNavigator({ isNewProfile }: Props): ReactElement {
  const opening = useOpeningVisibility();
  usePurchaseRecovery();

  const dismissOpening = useEffectEvent(opening.dismiss);
  useLayoutEffect(() => {
    if (isNewProfile) {
      dismissOpening();
    }
  }, [isNewProfile]);

  return (
    <>
      <View aria-hidden={opening.isVisible} style={StyleSheet.absoluteFill}>
        <AppTabs initialTabName={isNewProfile ? 'ChartTab' : 'HomeTab'} />
      </View>
      {opening.isVisible && (
        <View style={StyleSheet.absoluteFill}>
          <OpeningScreen onContinue={opening.dismiss} />
        </View>
      )}
    </>
  );
}
