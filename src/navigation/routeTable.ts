import type { ComponentType } from 'react';

/**
 * Maps each route name to a function that returns its screen. Metro inlines imports at their first
 * use, so a screen's module is not evaluated until the route is opened.
 */
export type RouteTable<Params> = {
  [Name in keyof Params]: () => ComponentType<{ route: { params: Params[Name] } }>;
};
