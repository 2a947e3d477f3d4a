import {maxBy, orderBy} from 'es-toolkit';

import type {LeadFeature, SaleModel, SalePrediction, SaleReason, User} from '@domain';

import {computeSigmoid, sumWeights} from './logisticRegression';
import {MIN_AGENT_SAMPLE_COUNT, MIN_REASON_EFFECT, PRIOR_LOG_ODDS} from './saleModel.config';

const UNKNOWN_AGENT = {sampleCount: 0, weights: []};

/** Returns the indexes of the intercept and of the lead's features in a weight vector. */
export function getInputIndexes(
  model: Pick<SaleModel, 'features'>,
  features: LeadFeature[],
): number[] {
  return [
    0,
    ...model.features.flatMap(({name}, index) => (features.includes(name) ? index + 1 : [])),
  ];
}

function getAgentTerms(model: SaleModel | null, agentId: string) {
  return model?.agents.find(({id}) => id === agentId) ?? UNKNOWN_AGENT;
}

/** Returns the agent's log-odds of a sale minus the team's, for a lead with these features. */
export function getAgentAdvantage(
  model: SaleModel | null,
  agentId: string,
  features: LeadFeature[],
): number {
  const {weights} = getAgentTerms(model, agentId);
  return model ? sumWeights(weights, getInputIndexes(model, features)) : 0;
}

/** Returns how far each of the lead's features moves its log-odds from those of an average lead. */
function listFeatureEffects(model: SaleModel, weights: number[], features: LeadFeature[]) {
  return model.features
    .map(({name, share}, index) => ({name, effect: (weights[index + 1] ?? 0) * (1 - share)}))
    .filter(({name}) => features.includes(name));
}

function findMainReason(
  model: SaleModel,
  agentId: string,
  features: LeadFeature[],
): SaleReason | null {
  const advantage = getAgentAdvantage(model, agentId, features);
  const direction = Math.sign(advantage);
  const agentEffects = listFeatureEffects(model, getAgentTerms(model, agentId).weights, features);
  const agentFeature = maxBy(
    agentEffects.filter(({effect}) => effect * direction >= MIN_REASON_EFFECT),
    ({effect}) => effect * direction,
  );
  const terms = [
    {source: 'agent' as const, feature: agentFeature?.name ?? null, effect: advantage},
    ...listFeatureEffects(model, model.teamWeights, features).map(({name, effect}) => ({
      source: 'team' as const,
      feature: name,
      effect,
    })),
  ].filter(({effect}) => Math.abs(effect) >= MIN_REASON_EFFECT);
  const term = maxBy(terms, ({effect}) => Math.abs(effect));
  return term ? {source: term.source, feature: term.feature, isPositive: term.effect > 0} : null;
}

/** Returns null without a model. An agent whom the model has not seen gets the team's estimate. */
export function predictSale(
  model: SaleModel | null,
  agentId: string,
  features: LeadFeature[],
): SalePrediction | null {
  if (!model) {
    return null;
  }
  const teamLogOdds =
    PRIOR_LOG_ODDS + sumWeights(model.teamWeights, getInputIndexes(model, features));
  return {
    probability: computeSigmoid(teamLogOdds + getAgentAdvantage(model, agentId, features)),
    reason: findMainReason(model, agentId, features),
  };
}

/**
 * Orders idle agents by their sale probability for the lead, then by longest idle time. A new agent
 * ties with the best one.
 */
export function rankAgents<Agent extends Pick<User, 'id' | 'idleSince'>>(
  model: SaleModel | null,
  features: LeadFeature[],
  agents: Agent[],
): Agent[] {
  const advantages = new Map(agents.map(({id}) => [id, getAgentAdvantage(model, id, features)]));
  const maxAdvantage = Math.max(...advantages.values());
  const getScore = ({id}: Agent) =>
    getAgentTerms(model, id).sampleCount < MIN_AGENT_SAMPLE_COUNT
      ? maxAdvantage
      : advantages.get(id);
  return orderBy(agents, [getScore, 'idleSince'], ['desc', 'asc']);
}
