export * from './useRecordingPlayer';
