export * from './createBrowserServices';
