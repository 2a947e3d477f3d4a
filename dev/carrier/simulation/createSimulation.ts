import type {Clock} from '@functions/server';

import {Network} from './Network';
import {SmsGateway} from './SmsGateway';
import {RecordingStore} from '../audio/RecordingStore';
import {SoundCache, type SpeechSynthesizer} from '../audio/SoundCache';
import {LegRecorder} from '../calls/LegRecorder';
import {LegRegistry} from '../calls/LegRegistry';
import {Playback} from '../calls/Playback';
import {Signaling} from '../calls/Signaling';
import {VoiceSessions} from '../calls/VoiceSessions';
import {NumberInventory} from '../numbers/NumberInventory';

export interface SimulationOptions {
  clock: Pick<Clock, 'now'>;
  /** The base of voice session and recording URLs. */
  publicUrl?: string;
  /** Defaults to rendering speech as tones. */
  synthesizeSpeech?: SpeechSynthesizer | null;
}

export function createSimulation(options: SimulationOptions) {
  const {clock, publicUrl = 'https://carrier.invalid', synthesizeSpeech = null} = options;
  const network = new Network(clock);
  const sounds = new SoundCache(synthesizeSpeech);
  const recordings = new RecordingStore(network, sounds, publicUrl);
  const legs = new LegRegistry(network);
  const recorder = new LegRecorder(legs, recordings);
  const signaling = new Signaling(network, legs, recorder);
  return {
    network,
    sounds,
    recordings,
    legs,
    recorder,
    signaling,
    playback: new Playback(network.scheduler, legs, signaling, recorder),
    voiceSessions: new VoiceSessions(network, legs, signaling, publicUrl),
    smsGateway: new SmsGateway(network),
    numbers: new NumberInventory(network),
  };
}

export type Simulation = ReturnType<typeof createSimulation>;
