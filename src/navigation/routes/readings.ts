import type { PhotoReadingKind } from '../../features/readings';
import { PhotoCaptureScreen } from '../../screens/readings/PhotoCaptureScreen';
import { PhotoReadingScreen } from '../../screens/readings/PhotoReadingScreen';
import { ReadingsScreen } from '../../screens/readings/ReadingsScreen';
import type { RouteTable } from '../routeTable';

export type ReadingsRouteParams = {
  Readings: undefined;
  PhotoCapture: { kind: PhotoReadingKind };
  PhotoReading: { readingId: string };
};

export const readingsRoutes: RouteTable<ReadingsRouteParams> = {
  Readings: () => ReadingsScreen,
  PhotoCapture: () => PhotoCaptureScreen,
  PhotoReading: () => PhotoReadingScreen,
};
