import { selectRootScreen } from './selectRootScreen';

const READY_STATE = {
  hasAcceptedWelcome: true,
  uid: 'user',
  isAccountLoaded: true,
  hasProfile: true,
};

test.each([
  ['Welcome', { hasAcceptedWelcome: false, uid: null }],
  ['SignIn', { uid: null }],
  ['AccountLoading', { isAccountLoaded: false, hasProfile: false }],
  ['ProfileSetup', { hasProfile: false }],
  ['Main', {}],
])('selectRootScreen returns %s for %j', (expected, overrides) => {
  expect(selectRootScreen({ ...READY_STATE, ...overrides })).toBe(expected);
});
