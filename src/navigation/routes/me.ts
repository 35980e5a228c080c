import { DeleteAccountScreen } from '../../screens/me/DeleteAccountScreen';
import { MeScreen } from '../../screens/me/MeScreen';
import { SettingsScreen } from '../../screens/me/SettingsScreen';
import type { RouteTable } from '../routeTable';

export type MeParams = { Me: undefined; Settings: undefined; DeleteAccount: undefined };

export const meRoutes: RouteTable<MeParams> = {
  Me: () => MeScreen,
  Settings: () => SettingsScreen,
  DeleteAccount: () => DeleteAccountScreen,
};
