export * from './dates';
export * from './durations';
export * from './numbers';
export * from './regions';
export * from './text';
export * from './wallClock';
