import type {Observable} from '@core/observable';
import type {VoiceSession} from '@domain';

/**
 * - interrupted: ICE is disconnected and may recover by itself.
 * - lost: an established connection failed and was closed. Connect again with a new VoiceSession.
 */
export type VoiceState = 'idle' | 'connecting' | 'connected' | 'interrupted' | 'lost';

/** `cancelled` means that disconnect() or another connect() superseded the attempt. */
export type VoiceErrorCode =
  'cancelled' | 'microphoneUnavailable' | 'signalingFailed' | 'connectionFailed';

export class VoiceError extends Error {
  override readonly name = 'VoiceError';

  constructor(
    readonly code: VoiceErrorCode,
    message: string,
  ) {
    super(message);
  }
}

/** The audio connection between this device and one carrier leg. */
export interface Voice {
  readonly state: Observable<VoiceState>;
  /**
   * Replaces any current connection and resolves when ICE connects. On failure it rejects with a
   * VoiceError and the state returns to idle.
   */
  connect(session: VoiceSession, options?: {isMuted?: boolean}): Promise<void>;
  /** Applies to the current connection only, also while it is connecting. */
  setMuted(isMuted: boolean): void;
  /** Closes the connection and releases the microphone. Idempotent. */
  disconnect(): void;
}
