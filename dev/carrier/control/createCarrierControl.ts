import {isUndefined, mapValues, omitBy} from 'es-toolkit';
import {isMatch} from 'es-toolkit/compat';

import type {CarrierControl} from './CarrierControl';
import type {CommandRecord} from './types';
import {measureMaxLevel, measureMeanLevel} from '../audio/analysis';
import {toSampleCount} from '../audio/pcm';
import {getSpeechDurationMs} from '../audio/sounds';
import {toLegSnapshot} from '../calls/legSnapshots';
import type {Simulation} from '../simulation/createSimulation';

const DEFAULT_TONE_LEVEL_DBFS = -12;
const DEFAULT_MEASUREMENT_WINDOW_MS = 1000;

/** Returns a predicate that compares the fields of filter that are not undefined. */
function createMatcher(filter: object): (candidate: object) => boolean {
  const definedFields = omitBy(filter, isUndefined);
  return candidate => isMatch(candidate, definedFields);
}

export function createCarrierControl(
  simulation: Simulation,
  commandRecords: CommandRecord[],
): CarrierControl {
  const {network, legs, signaling, playback, voiceSessions, recordings, smsGateway} = simulation;

  const control: CarrierControl = {
    placeCall: ({from, to, digits = ''}) => signaling.startIncomingLeg(from, to, digits).legId,
    pressDigits: (legId, digits) => playback.pressDigits(legs.getLeg(legId), [...digits]),
    hangUp: legId => signaling.endLeg(legs.getLeg(legId), 'hangup'),
    resolveDial: (legId, outcome) => signaling.resolveDial(legs.getActiveLeg(legId), outcome),

    connectAppLeg: legId => voiceSessions.connectMedia(voiceSessions.getAppLeg(legId)),
    connectVoiceSession(token) {
      const leg = voiceSessions.redeemToken(token);
      voiceSessions.connectMedia(leg);
      return leg.legId;
    },
    setAutoConnect(isEnabled) {
      voiceSessions.isAutoConnectEnabled = isEnabled;
    },
    dropMedia: legId => voiceSessions.dropMedia(voiceSessions.getAppLeg(legId)),
    restoreMedia: legId => control.connectAppLeg(legId),

    speakLine(legId, text) {
      playback.speakLine(legs.getActiveLeg(legId), text);
      return getSpeechDurationMs(text);
    },
    playTone: (legId, frequencyHz, {levelDbfs = DEFAULT_TONE_LEVEL_DBFS} = {}) =>
      playback.playTone(legs.getActiveLeg(legId), frequencyHz, levelDbfs),
    stopTone: legId => legs.updateLeg(legs.getLeg(legId), {toneClip: null}),
    measureReceivedLevel(legId, frequencyHz, {windowMs = DEFAULT_MEASUREMENT_WINDOW_MS} = {}) {
      const now = network.scheduler.getTime();
      const renderer = legs.getLeg(legId).receivedTrack.createRenderer(simulation.sounds);
      return measureMeanLevel(renderer.renderSamples(now - windowMs, now), frequencyHz);
    },
    async measureRecordingLevel(recordingId, frequencyHz, {startMs = 0, endMs = Infinity} = {}) {
      const samples = await recordings.renderRecording(recordingId);
      const region = samples.subarray(toSampleCount(startMs), toSampleCount(endMs));
      return measureMaxLevel(region, frequencyHz);
    },
    createRecordings: scripts => scripts.map(script => recordings.createFromScript(script)),

    sendMessage: text => smsGateway.receiveSms(text),
    addOwnedNumbers: e164s => e164s.forEach(e164 => simulation.numbers.ownedNumbers.add(e164)),

    setDefaultBehavior: behavior => network.setDefaultBehavior(behavior),
    setNumberBehavior: (e164, behavior) => network.setNumberBehavior(e164, behavior),
    setFaults: rates => network.faults.setRates(rates),
    failNextCommand: fault => network.faults.failNextCommand(fault),
    dropNextEvent: type => network.faults.dropNextEvent(type),

    getLeg: legId => toLegSnapshot(legs.getLeg(legId)),
    listLegs: ({isActive, ...fields} = {}) =>
      legs
        .listLegs()
        .filter(({state}) => isActive === undefined || isActive === (state !== 'ended'))
        .filter(createMatcher(fields))
        .map(toLegSnapshot),
    listCommands: ({name, legId} = {}) =>
      commandRecords.filter(createMatcher({name, params: legId && {legId}})),
    listMessages: ({phone, direction, limit = Infinity} = {}) =>
      smsGateway.records
        .filter(({from, to}) => phone === undefined || phone === from || phone === to)
        .filter(createMatcher({direction}))
        .slice(-limit),
  };

  // An action must not precede a deadline that has already elapsed on the clock.
  return mapValues(control, method => (...parameters: unknown[]) => {
    network.scheduler.runDueTasks();
    return Reflect.apply(method, control, parameters);
  });
}
