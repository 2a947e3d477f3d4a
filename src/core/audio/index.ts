export * from './AudioPlayer';
export * from './CallAudio';
export * from './MicrophoneMeter';
