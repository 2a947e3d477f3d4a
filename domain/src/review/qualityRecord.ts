import {meanBy, minBy, sortBy} from 'es-toolkit';

import type {QualityPartName} from './qualityScore';
import {QUALITY_WEIGHTS} from './review.config';
import type {EpochMs} from '../common';

/** The score of one agent's part of a call. A transferred call has one record per agent. */
export interface QualityRecord {
  id: string;
  callId: string;
  agentId: string;
  endedAt: EpochMs;
  score: number;
  points: Partial<Record<QualityPartName, number>>;
}

/** Sentiment is left out, because it is imprecise and not a skill. */
const TRAINABLE_PARTS = ['greeting', 'keywords', 'talkRatio', 'holds', 'closing'] as const;
/** A part with a higher mean share of its points needs no training. */
const MAX_TRAINING_NEED_SHARE = 0.98;
const MAX_TRAINING_NEED_COUNT = 3;

export interface TrainingNeed {
  name: (typeof TRAINABLE_PARTS)[number];
  /** The mean share (0-1) of the part's points that the agent earned. */
  share: number;
  /** The number of records to which the part applies, and of those that lost points in it. */
  scoredCount: number;
  shortfallCount: number;
  worstCallId: string;
}

/** Returns an agent's weakest parts, weakest first. */
export function findTrainingNeeds(records: QualityRecord[]): TrainingNeed[] {
  const parts = TRAINABLE_PARTS.flatMap(name => {
    const results = records.flatMap(({callId, points}) =>
      points[name] === undefined ? [] : {callId, share: points[name] / QUALITY_WEIGHTS[name]},
    );
    const worstResult = minBy(results, ({share}) => share);
    if (!worstResult) {
      return [];
    }
    return {
      name,
      share: meanBy(results, ({share}) => share),
      scoredCount: results.length,
      shortfallCount: results.filter(({share}) => share < 1).length,
      worstCallId: worstResult.callId,
    };
  });
  const needs = parts.filter(({share}) => share <= MAX_TRAINING_NEED_SHARE);
  return sortBy(needs, ['share']).slice(0, MAX_TRAINING_NEED_COUNT);
}
