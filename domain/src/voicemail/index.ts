export * from './contract';
export * from './voicemail';
