import { AboutScreen } from '../../screens/about/AboutScreen';
import { GlossaryScreen } from '../../screens/about/GlossaryScreen';
import type { RouteTable } from '../routeTable';

export type AboutRouteParams = {
  About: undefined;
  Glossary: undefined;
};

export const aboutRoutes: RouteTable<AboutRouteParams> = {
  About: () => AboutScreen,
  Glossary: () => GlossaryScreen,
};
