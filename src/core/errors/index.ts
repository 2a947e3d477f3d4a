export * from './AppError';
export * from './runWithTimeout';
