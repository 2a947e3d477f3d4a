import {compact} from 'es-toolkit';

import type {Leg} from './Leg';
import type {AudioTrack} from '../audio/AudioTrack';
import type {Clip} from '../audio/sounds';

/** The inputs of one track: the audio that sourceLegs send, plus clips that the carrier plays. */
export interface TrackRoute {
  track: AudioTrack;
  sourceLegs: Leg[];
  carrierClips: Clip[];
}

export function hasMedia(leg: Leg): boolean {
  return leg.state === 'answered' && !leg.isMediaLost;
}

function isInConferenceMix(leg: Leg): boolean {
  return hasMedia(leg) && !leg.holdClip;
}

export function listPeerLegs(leg: Leg): Leg[] {
  return [...(leg.conferenceLegs ?? [])].filter(peer => peer !== leg);
}

function canHearPeer(listener: Leg, peer: Leg): boolean {
  const {mode, whisperToLegId} = peer.conference ?? {};
  const isAddressed =
    mode === 'participant' || (mode === 'whisper' && whisperToLegId === listener.legId);
  return isAddressed && isInConferenceMix(listener) && isInConferenceMix(peer);
}

/** Returns the legs that listener hears. */
export function listAudibleLegs(listener: Leg): Leg[] {
  return listPeerLegs(listener).filter(peer => canHearPeer(listener, peer));
}

/** Returns the legs that hear speaker. */
export function listListeningLegs(speaker: Leg): Leg[] {
  return listPeerLegs(speaker).filter(peer => canHearPeer(peer, speaker));
}

function getCarrierClip(leg: Leg): Clip | null {
  const ringingPeer = listPeerLegs(leg).find(
    ({kind, state}) => kind === 'outgoing' && state === 'ringing',
  );
  const ringbackClip: Clip | null = ringingPeer
    ? {sound: {type: 'ringback'}, startedAt: ringingPeer.startedAt}
    : null;
  return leg.promptClip ?? leg.holdClip ?? ringbackClip;
}

export function getReceivedRoute(leg: Leg): TrackRoute {
  return {
    track: leg.receivedTrack,
    sourceLegs: listAudibleLegs(leg),
    carrierClips: hasMedia(leg) ? compact([getCarrierClip(leg), leg.digitsClip]) : [],
  };
}

/** Returns the routes of what the leg receives, of its call recording and of its voicemail. */
export function listTrackRoutes(leg: Leg): TrackRoute[] {
  const receivedRoute = getReceivedRoute(leg);
  const ownLegs = hasMedia(leg) ? [leg] : [];
  const routes = [receivedRoute];
  if (leg.callRecording) {
    const {recording, isPaused} = leg.callRecording;
    routes.push({
      track: recording.track,
      sourceLegs: isPaused ? [] : [...ownLegs, ...receivedRoute.sourceLegs],
      carrierClips: isPaused ? [] : receivedRoute.carrierClips,
    });
  }
  if (leg.voicemail) {
    routes.push({track: leg.voicemail.recording.track, sourceLegs: ownLegs, carrierClips: []});
  }
  return routes;
}

export function listRouteClips({sourceLegs, carrierClips}: TrackRoute): Clip[] {
  const sentClips = sourceLegs.flatMap(({speechClip, toneClip}) => [speechClip, toneClip]);
  return [...carrierClips, ...compact(sentClips)];
}
