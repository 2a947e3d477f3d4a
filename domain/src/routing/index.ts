export * from './queueEntry';
export * from './routeTarget';
