export * from './AudioPeer';
export * from './Voice';
export * from './VoiceClient';
