export * from './photoLimits';
export * from './readingStatus';
export * from './readingText';
export * from './types';
