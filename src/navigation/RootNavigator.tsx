import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactElement } from 'react';
import { useSelfProfile } from '../hooks/useSelfProfile';
import { useServices } from '../hooks/useServices';
import { useSession } from '../hooks/useSession';
import { AccountLoadingScreen } from '../screens/auth/AccountLoadingScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { ProfileSetupScreen } from '../screens/profile/ProfileSetupScreen';
import { useTheme } from '../theme';
import { MainNavigator } from './MainNavigator';
import { selectRootScreen, type RootScreenName } from './selectRootScreen';
import { SignInNavigator } from './SignInNavigator';

const Stack = createNativeStackNavigator();

export function RootNavigator(): ReactElement {
  const { hideSplash } = useServices();
  const { scheme, colors } = useTheme();
  const session = useSession();
  const hasProfile = useSelfProfile() !== undefined;
  const screenName = selectRootScreen({ ...session, hasProfile });

  // The last screen before Main decides where Main starts.
  const [entryScreenName, setEntryScreenName] = useState(screenName);
  if (screenName !== 'Main' && screenName !== entryScreenName) {
    setEntryScreenName(screenName);
  }

  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.surface } };
  }, [scheme, colors]);

  const screenRenderers: Record<RootScreenName, () => ReactElement> = {
    Welcome: () => <WelcomeScreen />,
    SignIn: () => <SignInNavigator />,
    AccountLoading: () => <AccountLoadingScreen />,
    ProfileSetup: () => <ProfileSetupScreen />,
    Main: () => (
      <MainNavigator key={session.uid} isNewProfile={entryScreenName === 'ProfileSetup'} />
    ),
  };

  return (
    <NavigationContainer theme={navigationTheme} onReady={hideSplash}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Screen name={screenName}>{screenRenderers[screenName]}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
