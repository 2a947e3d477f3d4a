import type {EpochMs} from '@domain';

import {createSilence, FRAME_MS, mixSamples} from '../audio/pcm';
import type {SoundCache} from '../audio/SoundCache';
import {
  getReceivedRoute,
  listPeerLegs,
  listRouteClips,
  listTrackRoutes,
} from '../calls/audioRouting';
import type {Leg} from '../calls/Leg';

/** The microphone audio of the FRAME_MS that start at the given time. */
export interface InputFrames {
  at: EpochMs;
  samplesByLeg: Map<Leg, Float32Array>;
}

function listSourceFrames(sourceLegs: Leg[], {samplesByLeg}: InputFrames): Float32Array[] {
  return sourceLegs.flatMap(leg => samplesByLeg.get(leg) ?? []);
}

/** Adds each microphone frame to every track, recordings included, that it is routed to. */
export function recordInputFrames(input: InputFrames): void {
  const legs = new Set([...input.samplesByLeg.keys()].flatMap(leg => [leg, ...listPeerLegs(leg)]));
  for (const {track, sourceLegs} of [...legs].flatMap(listTrackRoutes)) {
    listSourceFrames(sourceLegs, input).forEach(samples => track.addFrame(samples, input.at));
  }
}

/** Returns the frame that leg hears. */
export function mixOutputFrame(leg: Leg, input: InputFrames, sounds: SoundCache): Float32Array {
  const route = getReceivedRoute(leg);
  const output = createSilence(FRAME_MS);
  listSourceFrames(route.sourceLegs, input).forEach(samples => mixSamples(output, samples));
  for (const {sound, startedAt} of listRouteClips(route)) {
    sounds.getBuffer(sound).mixInto(output, input.at - startedAt);
  }
  return output;
}
