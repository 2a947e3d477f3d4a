export * from './useNotificationRouting';
export * from './useNotify';
