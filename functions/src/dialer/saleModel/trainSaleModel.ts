import {countBy, groupBy, orderBy} from 'es-toolkit';

import type {LeadFeature, SaleModel, SaleSample} from '@domain';

import {fitLogisticRegression, sumWeights, type RegressionRow} from './logisticRegression';
import {getInputIndexes} from './predictSale';
import {
  AGENT_PENALTY,
  MAX_FEATURE_COUNT,
  MIN_CONVERSION_COUNT,
  MIN_FEATURE_SAMPLE_COUNT,
  MIN_SAMPLE_COUNT,
  PRIOR_LOG_ODDS,
  TEAM_PENALTY,
} from './saleModel.config';

export type TrainingSample = Pick<SaleSample, 'agentId' | 'features' | 'isConversion'>;

/** Returns the most frequent features that enough samples have and enough samples lack. */
function selectFeatures(samples: TrainingSample[]): SaleModel['features'] {
  const counts = countBy(
    samples.flatMap(({features}) => features),
    feature => feature,
  );
  const features = Object.entries<number>(counts)
    .filter(([, count]) => Math.min(count, samples.length - count) >= MIN_FEATURE_SAMPLE_COUNT)
    .map(([name, count]) => ({name: name as LeadFeature, share: count / samples.length}));
  return orderBy(features, ['share', 'name'], ['desc', 'asc']).slice(0, MAX_FEATURE_COUNT);
}

/**
 * Fits the base rate first. The penalty would otherwise spread its distance from the prior over the
 * features, which would then be reported as reasons.
 */
function fitTeamWeights(rows: RegressionRow[], inputCount: number): number[] {
  const interceptRows = rows.map(row => ({...row, inputIndexes: [0]}));
  const [baseWeight = 0] = fitLogisticRegression(interceptRows, 1, TEAM_PENALTY);
  const centeredRows = rows.map(row => ({...row, offset: row.offset + baseWeight}));
  const [intercept = 0, ...weights] = fitLogisticRegression(centeredRows, inputCount, TEAM_PENALTY);
  return [baseWeight + intercept, ...weights];
}

/**
 * Fits the team's weights against the prior, then each agent's weights against the team's
 * prediction. The penalty shrinks an agent with few samples to the team. Returns null if the
 * samples are too few.
 */
export function trainSaleModel(samples: TrainingSample[]): SaleModel | null {
  const conversionCount = samples.filter(({isConversion}) => isConversion).length;
  if (samples.length < MIN_SAMPLE_COUNT || conversionCount < MIN_CONVERSION_COUNT) {
    return null;
  }
  const features = selectFeatures(samples);
  const inputCount = features.length + 1;
  const rows = samples.map(sample => ({
    agentId: sample.agentId,
    inputIndexes: getInputIndexes({features}, sample.features),
    offset: PRIOR_LOG_ODDS,
    isPositive: sample.isConversion,
  }));
  const teamWeights = fitTeamWeights(rows, inputCount);

  const residualRows = rows.map(row => ({
    ...row,
    offset: row.offset + sumWeights(teamWeights, row.inputIndexes),
  }));
  const rowsByAgentId = groupBy(residualRows, ({agentId}) => agentId);
  const agents = Object.entries(rowsByAgentId).map(([id, agentRows]) => ({
    id,
    sampleCount: agentRows.length,
    weights: fitLogisticRegression(agentRows, inputCount, AGENT_PENALTY),
  }));
  return {features, teamWeights, agents};
}
