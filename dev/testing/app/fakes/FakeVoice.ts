import {ObservableValue} from '@core/observable';
import type {Voice, VoiceError, VoiceState} from '@core/voice';
import type {VoiceSession} from '@domain';

export class FakeVoice implements Voice {
  readonly state = new ObservableValue<VoiceState>('idle');
  readonly sessions: VoiceSession[] = [];
  isMuted = false;
  /** While set, connect rejects with it. */
  connectError: VoiceError | null = null;

  async connect(session: VoiceSession, {isMuted = false} = {}) {
    this.sessions.push(session);
    this.isMuted = isMuted;
    this.state.setValue('connecting');
    this.state.setValue(this.connectError ? 'idle' : 'connected');
    if (this.connectError) {
      throw this.connectError;
    }
  }

  setMuted(isMuted: boolean) {
    this.isMuted = isMuted;
  }

  disconnect() {
    this.state.setValue('idle');
  }
}
