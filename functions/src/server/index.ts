export * from './authorizeCommand';
export * from './Clock';
export * from './context';
export * from './documents';
export * from './retryOnConflict';
export * from './ServerFeature';
export * from './TimerScheduler';
export * from './waitForAll';
