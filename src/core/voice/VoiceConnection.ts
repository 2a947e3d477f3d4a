import type {VoiceSession} from '@domain';

import type {AudioPeer, AudioPeerFactory} from './AudioPeer';
import {createOffer, postOffer} from './signaling';
import {VoiceError, type VoiceErrorCode, type VoiceState} from './Voice';

export const CONNECT_TIMEOUT_MS = 10_000;
/** WebRTC itself reports failure too late to reconnect within the server's 30 s hold. */
export const INTERRUPTION_TIMEOUT_MS = 4_000;

/** One connection attempt and its lifetime. It reports nothing after it has closed. */
export class VoiceConnection {
  private readonly abortController = new AbortController();
  private peer: AudioPeer | null = null;
  private pendingOpen: {resolve(): void; reject(error: VoiceError): void} | null = null;
  private timeoutId: ReturnType<typeof setTimeout> | undefined;
  private isMuted = false;

  constructor(
    private readonly createPeer: AudioPeerFactory,
    private readonly onStateChange: (state: VoiceState) => void,
  ) {}

  open(session: VoiceSession): Promise<void> {
    return new Promise((resolve, reject) => {
      this.pendingOpen = {resolve, reject};
      this.startTimeout(CONNECT_TIMEOUT_MS);
      this.onStateChange('connecting');
      this.negotiateMedia(session).catch((error: Error) =>
        this.close(this.peer ? 'signalingFailed' : 'microphoneUnavailable', error.message),
      );
    });
  }

  setMuted(isMuted: boolean): void {
    this.isMuted = isMuted;
    if (this.peer) {
      this.peer.microphoneTrack.enabled = !isMuted;
    }
  }

  /** The only teardown path. Idempotent. */
  close(code: VoiceErrorCode, message: string): void {
    if (this.isClosed) {
      return;
    }
    this.abortController.abort();
    clearTimeout(this.timeoutId);
    this.peer?.close();
    this.peer = null;
    this.pendingOpen?.reject(new VoiceError(code, message));
    this.onStateChange(this.pendingOpen || code === 'cancelled' ? 'idle' : 'lost');
  }

  private get isClosed(): boolean {
    return this.abortController.signal.aborted;
  }

  private async negotiateMedia(session: VoiceSession): Promise<void> {
    const peer = await this.createPeer(session.iceServers);
    if (this.isClosed) {
      peer.close();
      return;
    }
    this.peer = peer;
    this.setMuted(this.isMuted);

    const {connection} = peer;
    connection.addEventListener('connectionstatechange', () =>
      this.handleConnectionState(connection.connectionState),
    );
    const offer = await createOffer(connection, session);
    const answer = await postOffer(session, offer, this.abortController.signal);
    await connection.setRemoteDescription({type: 'answer', sdp: answer});
  }

  private handleConnectionState(connectionState: string): void {
    if (this.isClosed) {
      return;
    }
    if (connectionState === 'connected') {
      clearTimeout(this.timeoutId);
      this.pendingOpen?.resolve();
      this.pendingOpen = null;
      this.onStateChange('connected');
    } else if (connectionState === 'disconnected' && !this.pendingOpen) {
      this.startTimeout(INTERRUPTION_TIMEOUT_MS);
      this.onStateChange('interrupted');
    } else if (connectionState === 'failed' || connectionState === 'closed') {
      this.close('connectionFailed', `connectionState changed to ${connectionState}`);
    }
  }

  private startTimeout(timeoutMs: number): void {
    clearTimeout(this.timeoutId);
    this.timeoutId = setTimeout(
      () => this.close('connectionFailed', `ICE did not connect within ${timeoutMs} ms`),
      timeoutMs,
    );
  }
}
