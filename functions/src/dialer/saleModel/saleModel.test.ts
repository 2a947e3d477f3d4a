import {range} from 'es-toolkit';

import {writeDocuments} from '@dev/seed/writeDocuments';
import {createTestContext} from '@dev/testing/createTestContext';
import type {LeadFeature} from '@domain';

import {fitLogisticRegression} from './logisticRegression';
import {predictSale, rankAgents} from './predictSale';
import {loadSaleModel} from './storedModel';
import {trainSaleModel} from './trainSaleModel';

/** Returns 100 samples, of which conversionCount are conversions. */
function buildSamples(agentId: string, feature: LeadFeature, conversionCount: number) {
  return range(100).map(index => ({
    id: `${agentId}:${feature}:${index}`,
    at: index,
    agentId,
    features: [feature],
    isConversion: index < conversionCount,
  }));
}

/** The agents have been idle in the order of agentIds, longest first. */
function rankAgentIds(feature: LeadFeature, agentIds: string[], saleModel = model): string[] {
  const agents = agentIds.map((id, idleSince) => ({id, idleSince}));
  return rankAgents(saleModel, [feature], agents).map(({id}) => id);
}

const model = trainSaleModel([
  ...buildSamples('maya', 'tag:retail', 50),
  ...buildSamples('maya', 'tag:legal', 10),
  ...buildSamples('tom', 'tag:retail', 10),
  ...buildSamples('tom', 'tag:legal', 50),
]);

describe('fitLogisticRegression', () => {
  it('approaches the observed log-odds as the penalty approaches 0', () => {
    const rows = range(4).map(index => ({inputIndexes: [0], offset: 0, isPositive: index > 0}));

    expect(fitLogisticRegression(rows, 1, 1e-9)).toEqual([expect.closeTo(Math.log(3))]);
  });
});

describe('the sale model', () => {
  it('does not exist below 5 conversions', () => {
    expect(trainSaleModel(buildSamples('maya', 'tag:retail', 4))).toBeNull();
  });

  it('names the feature on which an agent exceeds the team', () => {
    expect(predictSale(model, 'maya', ['tag:retail'])?.reason).toEqual({
      source: 'agent',
      feature: 'tag:retail',
      isPositive: true,
    });
  });

  it('gives an unknown agent the team’s rate', () => {
    expect(predictSale(model, 'nina', ['tag:retail'])).toEqual({
      probability: expect.closeTo(0.3, 1),
      reason: null,
    });
  });

  it('is retrained by reconcileState once there are new samples', async () => {
    const {workspace, server, flushPendingEvents} = await createTestContext();
    await writeDocuments(workspace, 'saleSamples', buildSamples('maya', 'tag:retail', 30));
    await workspace.setDocument('saleModels', 'current', {hasNewSamples: true});

    await server.reconcileState();
    await flushPendingEvents();

    expect(await loadSaleModel(workspace)).toMatchObject({
      agents: [{id: 'maya', sampleCount: 100}],
    });
  });
});

describe('rankAgents', () => {
  it('ranks by the lead’s features', () => {
    expect(rankAgentIds('tag:retail', ['tom', 'maya'])).toEqual(['maya', 'tom']);
    expect(rankAgentIds('tag:legal', ['maya', 'tom'])).toEqual(['tom', 'maya']);
  });

  it('ranks by idle time without a model', () => {
    expect(rankAgentIds('tag:retail', ['tom', 'maya'], null)).toEqual(['tom', 'maya']);
  });

  it('lets idle time decide between a new agent and the best one', () => {
    expect(rankAgentIds('tag:retail', ['tom', 'nina', 'maya'])).toEqual(['nina', 'maya', 'tom']);
    expect(rankAgentIds('tag:retail', ['tom', 'maya', 'nina'])).toEqual(['maya', 'nina', 'tom']);
  });
});
