import { PeopleScreen } from '../../screens/profile/PeopleScreen';
import { ProfileEditScreen } from '../../screens/profile/ProfileEditScreen';
import type { RouteTable } from '../routeTable';

export type ProfileRouteParams = {
  People: undefined;
  ProfileEdit: { profileId?: string } | undefined;
};

export const profileRoutes: RouteTable<ProfileRouteParams> = {
  People: () => PeopleScreen,
  ProfileEdit: () => ProfileEditScreen,
};
