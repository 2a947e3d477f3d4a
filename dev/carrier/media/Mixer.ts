import type {EpochMs} from '@domain';

import type {MediaConnection} from './MediaConnection';
import {mixOutputFrame, recordInputFrames, type InputFrames} from './mixFrame';
import {FRAME_MS} from '../audio/pcm';
import type {Leg} from '../calls/Leg';
import type {Simulation} from '../simulation/createSimulation';

/** Counted in mixed frames, so a stall of this process is not mistaken for lost media. */
const MEDIA_TIMEOUT_FRAME_COUNT = 2500 / FRAME_MS;
/** After a stall, frames older than this are skipped. */
const MAX_LAG_MS = 200;

interface Endpoint {
  leg: Leg;
  connection: MediaConnection;
  hasConnected: boolean;
  missedFrameCount: number;
}

/** Moves audio between connections every FRAME_MS. Its timer runs only while it has a connection. */
export class Mixer {
  private readonly endpoints = new Set<Endpoint>();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private nextFrameAt: EpochMs = 0;

  constructor(private readonly simulation: Simulation) {}

  addConnection(leg: Leg, connection: MediaConnection): void {
    this.endpoints.add({leg, connection, hasConnected: false, missedFrameCount: 0});
    this.mixDueFrames();
  }

  closeConnections(): void {
    clearTimeout(this.timer);
    this.endpoints.forEach(endpoint => this.removeEndpoint(endpoint));
  }

  mixDueFrames(): void {
    clearTimeout(this.timer);
    const now = this.simulation.network.scheduler.getTime();
    this.nextFrameAt = Math.max(this.nextFrameAt, now - (now % FRAME_MS) - MAX_LAG_MS);
    for (; this.nextFrameAt <= now; this.nextFrameAt += FRAME_MS) {
      this.mixFrame(this.nextFrameAt);
    }
    if (this.endpoints.size > 0) {
      this.timer = setTimeout(() => this.mixDueFrames(), this.nextFrameAt - now);
    }
  }

  private mixFrame(at: EpochMs): void {
    const input: InputFrames = {at, samplesByLeg: new Map()};
    for (const endpoint of this.endpoints) {
      const samples = endpoint.connection.readFrame();
      this.updateEndpoint(endpoint, samples !== null);
      if (samples?.some(sample => sample !== 0)) {
        input.samplesByLeg.set(endpoint.leg, samples);
      }
    }
    recordInputFrames(input);
    for (const {leg, connection} of this.endpoints) {
      if (connection.getState() === 'connected') {
        connection.sendFrame(mixOutputFrame(leg, input, this.simulation.sounds));
      }
    }
  }

  private updateEndpoint(endpoint: Endpoint, hasFrame: boolean): void {
    const {leg, connection} = endpoint;
    const state = connection.getState();
    const wasTimedOut = endpoint.missedFrameCount >= MEDIA_TIMEOUT_FRAME_COUNT;
    const isReceiving = connection.isPeerSending ? hasFrame : state === 'connected';
    if (leg.state === 'ended' || (state === 'closed' && (wasTimedOut || !endpoint.hasConnected))) {
      this.removeEndpoint(endpoint);
    } else if (!endpoint.hasConnected) {
      if (state === 'connected') {
        this.activateEndpoint(endpoint);
      }
    } else if (isReceiving) {
      endpoint.missedFrameCount = 0;
      if (wasTimedOut) {
        this.reportMediaState(leg, true);
      }
    } else if (++endpoint.missedFrameCount === MEDIA_TIMEOUT_FRAME_COUNT) {
      this.reportMediaState(leg, false);
    }
  }

  /** The new connection replaces the leg's previous one. */
  private activateEndpoint(endpoint: Endpoint): void {
    for (const other of this.endpoints) {
      if (other.leg === endpoint.leg && other.hasConnected) {
        this.removeEndpoint(other);
      }
    }
    endpoint.hasConnected = true;
    this.reportMediaState(endpoint.leg, true);
  }

  /** A connection to a phone leg is a developer's monitor, and does not affect the leg's state. */
  private reportMediaState(leg: Leg, isConnected: boolean): void {
    if (leg.kind === 'app' && isConnected) {
      this.simulation.voiceSessions.connectMedia(leg);
    } else if (leg.kind === 'app') {
      this.simulation.voiceSessions.dropMedia(leg);
    }
  }

  private removeEndpoint(endpoint: Endpoint): void {
    this.endpoints.delete(endpoint);
    endpoint.connection.close();
  }
}
