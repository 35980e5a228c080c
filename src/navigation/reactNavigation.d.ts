import type { NavigatorScreenParams } from '@react-navigation/native';
import type { AppRouteParams } from './routes';
import type { TabName } from './tabs';

type TabParams = Record<TabName, NavigatorScreenParams<AppRouteParams> | undefined>;

// Types useNavigation() in screens, which cannot import from navigation/.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends AppRouteParams, TabParams {}
  }
}
