import {compact} from 'es-toolkit';

import type {EpochMs} from '../common';
import type {Contact} from '../contacts/contact';
import {NO_DISPOSITION_ID} from '../workspace/workspace';

export type LeadFeatureKind = 'tag' | 'country' | 'lastDisposition' | 'firstCall' | 'company';

/** A binary input of the sale model, as kind:value. */
export type LeadFeature = `${LeadFeatureKind}:${string}`;

export interface SaleReason {
  /** "agent" compares the agent with the team. "team" compares the feature with other leads. */
  source: 'agent' | 'team';
  /** Null if the agent differs from the team on leads in general. */
  feature: LeadFeature | null;
  isPositive: boolean;
}

export interface SalePrediction {
  probability: number;
  /** Null if no term of the model stands out. */
  reason: SaleReason | null;
}

/** One outbound conversation with a saved disposition. Stored under the call's id. */
export interface SaleSample {
  id: string;
  agentId: string;
  /** Recorded with the disposition, so that tags added after a sale cannot predict it. */
  features: LeadFeature[];
  isConversion: boolean;
  at: EpochMs;
}

/** Each weight vector holds an intercept, then one log-odds weight per entry of features. */
export interface SaleModel {
  /** share is the fraction of the samples that have the feature. */
  features: {name: LeadFeature; share: number}[];
  teamWeights: number[];
  /** Each agent's weights are added to teamWeights. */
  agents: {id: string; sampleCount: number; weights: number[]}[];
}

/** Stored under CURRENT_DOCUMENT_ID. The optional fields are absent until the first training. */
export interface SaleModelState {
  hasNewSamples: boolean;
  trainedAt?: EpochMs;
  /** Null while there are too few samples. */
  model?: SaleModel | null;
}

export function getLeadFeatures(
  contact: Pick<Contact, 'tags' | 'country' | 'company' | 'lastCall'>,
): LeadFeature[] {
  const {tags, country, company, lastCall} = contact;
  const disposition = lastCall?.disposition ?? NO_DISPOSITION_ID;
  return compact<LeadFeature | false>([
    ...tags.map(tag => `tag:${tag}` as const),
    country !== null && `country:${country}`,
    company !== null && 'company:true',
    lastCall === null && 'firstCall:true',
    disposition !== NO_DISPOSITION_ID && `lastDisposition:${disposition}`,
  ]);
}

export function parseLeadFeature(feature: LeadFeature): {kind: LeadFeatureKind; value: string} {
  const [kind, ...valueParts] = feature.split(':');
  return {kind: kind as LeadFeatureKind, value: valueParts.join(':')};
}
