export * from './routeTarget';
