import { DeleteAccountScreen } from '../../screens/me/DeleteAccountScreen';
import { MeScreen } from '../../screens/me/MeScreen';
import { SettingsScreen } from '../../screens/me/SettingsScreen';
import type { RouteTable } from '../routeTable';

export type MeRouteParams = { Me: undefined; Settings: undefined; DeleteAccount: undefined };

export const meRoutes: RouteTable<MeRouteParams> = {
  Me: () => MeScreen,
  Settings: () => SettingsScreen,
  DeleteAccount: () => DeleteAccountScreen,
};
