export * from './Passkeys';
