/** One audio connection, as the mixer uses it. */
export interface MediaConnection {
  getState(): 'connecting' | 'connected' | 'closed';
  /** False if the peer only receives. */
  readonly isPeerSending: boolean;
  /** Returns the next FRAME_MS of the peer's audio, or null if none has arrived. */
  readFrame(): Float32Array | null;
  sendFrame(samples: Float32Array): void;
  close(): void;
}
