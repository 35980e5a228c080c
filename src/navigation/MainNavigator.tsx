import { useEffect, useEffectEvent, useLayoutEffect, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useOpeningVisibility } from '../hooks/useOpeningVisibility';
import { usePurchaseRecovery } from '../hooks/usePurchaseRecovery';
import { useServices } from '../hooks/useServices';
import { OpeningScreen } from '../screens/opening/OpeningScreen';
import { AppTabs } from './AppTabs';

type Props = {
  /** A profile that was just saved leads to its chart instead of the Opening screen. */
  isNewProfile: boolean;
};

/** The Opening screen covers the tabs instead of replacing them, so a new day discards no open form. */
export function MainNavigator({ isNewProfile }: Props): ReactElement {
  const { interceptBackPress } = useServices();
  const opening = useOpeningVisibility();
  usePurchaseRecovery();

  const dismissOpening = useEffectEvent(opening.dismiss);
  useLayoutEffect(() => {
    if (isNewProfile) {
      dismissOpening();
    }
  }, [isNewProfile]);

  // The covered screen must receive neither key input nor Android Back.
  useEffect(() => {
    if (!opening.isVisible) {
      return undefined;
    }
    Keyboard.dismiss();
    return interceptBackPress(() => dismissOpening());
  }, [opening.isVisible, interceptBackPress]);

  return (
    <>
      {/* A collapsable view is flattened when aria-hidden turns false, which reparents every screen. */}
      <View aria-hidden={opening.isVisible} collapsable={false} style={StyleSheet.absoluteFill}>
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
