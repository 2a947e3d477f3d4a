import type {VoiceSession} from '@domain';

/** The part of RTCPeerConnection that react-native-webrtc and browsers have in common. */
export interface PeerConnection {
  readonly connectionState: string;
  readonly iceGatheringState: string;
  readonly localDescription: {sdp: string} | null;
  addEventListener(
    type: 'connectionstatechange' | 'icegatheringstatechange',
    listener: () => void,
  ): void;
  /** Without an argument, creates and applies an offer. */
  setLocalDescription(): Promise<void>;
  setRemoteDescription(description: {type: 'answer'; sdp: string}): Promise<void>;
}

export interface AudioPeer {
  connection: PeerConnection;
  microphoneTrack: {enabled: boolean};
  /** Closes the connection and releases the microphone. */
  close(): void;
}

/** Creates a peer connection that sends the microphone and plays the remote track. */
export type AudioPeerFactory = (iceServers: VoiceSession['iceServers']) => Promise<AudioPeer>;
