import type { PreviewDriver } from '../preview/PreviewDriver';

/** Visits the screens of one area and calls captureScreen on each. */
export type Scene = (
  app: PreviewDriver,
  captureScreen: (name: string) => Promise<void>,
) => Promise<void>;
