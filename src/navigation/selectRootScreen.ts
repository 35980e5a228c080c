type RootState = {
  hasAcceptedWelcome: boolean;
  uid: string | null;
  accountStatus: 'loading' | 'ready' | 'failed';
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
  if (state.accountStatus !== 'ready') {
    return 'AccountLoading';
  }
  return state.hasProfile ? 'Main' : 'ProfileSetup';
}
