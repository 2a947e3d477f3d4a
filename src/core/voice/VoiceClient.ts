import {ObservableValue} from '@core/observable';
import type {VoiceSession} from '@domain';

import type {AudioPeerFactory} from './AudioPeer';
import type {Voice, VoiceState} from './Voice';
import {VoiceConnection} from './VoiceConnection';

/** Carries call audio over WebRTC. A single HTTPS request exchanges the session descriptions. */
export class VoiceClient implements Voice {
  readonly state = new ObservableValue<VoiceState>('idle');
  private connection: VoiceConnection | null = null;

  constructor(private readonly createPeer: AudioPeerFactory) {}

  connect(session: VoiceSession, {isMuted = false} = {}): Promise<void> {
    const connection = new VoiceConnection(this.createPeer, state => {
      if (connection === this.connection) {
        this.state.setValue(state);
      }
    });
    this.replaceConnection(connection);
    connection.setMuted(isMuted);
    return connection.open(session);
  }

  setMuted(isMuted: boolean): void {
    this.connection?.setMuted(isMuted);
  }

  disconnect(): void {
    this.replaceConnection(null);
    this.state.setValue('idle');
  }

  private replaceConnection(connection: VoiceConnection | null): void {
    const previousConnection = this.connection;
    this.connection = connection;
    previousConnection?.close('cancelled', 'Superseded by a later connect or disconnect call');
  }
}
