export * from './createFirebaseBackend';
export * from './createFirebaseClients';
