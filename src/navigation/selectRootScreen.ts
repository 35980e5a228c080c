type RootState = {
  hasAcceptedWelcome: boolean;
  uid: string | null;
  isAccountLoaded: boolean;
  hasProfile: boolean;
};

export type RootScreenName = 'Welcome' | 'SignIn' | 'AccountLoading' | 'ProfileSetup' | 'Main';

export function selectRootScreen(state: RootState): RootScreenName {
  if (!state.hasAcceptedWelcome) {
    return 'Welcome';
  }
  if (state.uid === null) {
    return 'SignIn';
  }
  // Until the first pull completes, a missing profile may exist on another device.
  if (!state.isAccountLoaded) {
    return 'AccountLoading';
  }
  return state.hasProfile ? 'Main' : 'ProfileSetup';
}
