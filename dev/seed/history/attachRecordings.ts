import {chunk, zip} from 'es-toolkit';

import {SECOND_MS, type EpochMs} from '@domain';

import type {CallSimulation} from './CallSimulation';
import type {RecordingScript} from '../../carrier/CarrierControlClient';
import type {SeedContext} from '../SeedContext';

const SCRIPTS_PER_REQUEST = 200;

/** A voicemail has no recordingSpans, and starts shortly before its only line. */
function getRecordingStart({call, spokenLines}: CallSimulation): EpochMs {
  return (
    call.recordingSpans[0]?.startedAt ?? Math.min(...spokenLines.map(({at}) => at)) - SECOND_MS
  );
}

function buildScript(simulation: CallSimulation): RecordingScript {
  const startedAt = getRecordingStart(simulation);
  return {
    minDurationMs: simulation.now - startedAt,
    lines: simulation.spokenLines.map(({at, ...line}) => ({...line, startMs: at - startedAt})),
  };
}

/** Registers each call's spoken lines at the carrier and applies its recording.ready event. */
export async function attachRecordings(
  context: SeedContext,
  simulations: CallSimulation[],
): Promise<void> {
  const recordedSimulations = simulations.filter(({spokenLines}) => spokenLines.length > 0);
  for (const batch of chunk(recordedSimulations, SCRIPTS_PER_REQUEST)) {
    const recordings = await context.carrier.createRecordings(batch.map(buildScript));
    for (const [simulation, recording] of zip(batch, recordings)) {
      const {segments, ...fields} = recording;
      const isVoicemail = simulation.call.answeredAt === null;
      simulation.applyLegEvent({
        ...fields,
        type: 'recording.ready',
        kind: isVoicemail ? 'voicemail' : 'call',
        startedAt: getRecordingStart(simulation),
        transcriptText: isVoicemail ? segments.map(({text}) => text).join(' ') : null,
      });
      context.recordingsByCallId.set(simulation.call.id, recording);
    }
  }
}
