export * from './photoLimits';
