import {range} from 'es-toolkit';

import {getLeadFeatures, type LeadFeature, type SaleSample} from '@domain';
import {retrainSaleModel} from '@functions/dialer/saleModel/storedModel';

import type {SeedContext} from '../SeedContext';
import {writeDocuments} from '../writeDocuments';

const SAMPLES_PER_AGENT = 150;
const BASE_SALE_PROBABILITY = 0.15;
const SPECIALTY_SALE_PROBABILITY = 0.6;

const AGENT_SPECIALTIES: Record<string, LeadFeature> = {
  maya: 'tag:webinar',
  tom: 'tag:trial',
  alex: 'country:US',
  emma: 'country:DE',
};

/** Returns samples that precede the call history, from which the model learns the specialties. */
function generateSamples({contacts, random, createdAt}: SeedContext): SaleSample[] {
  return Object.entries(AGENT_SPECIALTIES).flatMap(([agentId, specialty]) =>
    range(SAMPLES_PER_AGENT).map(index => {
      const features = getLeadFeatures(random.sampleItem(contacts));
      const isConversion = random.sampleBoolean(
        features.includes(specialty) ? SPECIALTY_SALE_PROBABILITY : BASE_SALE_PROBABILITY,
      );
      return {id: `${agentId}-${index}`, agentId, features, isConversion, at: createdAt};
    }),
  );
}

export async function seedSaleModel(context: SeedContext): Promise<void> {
  await writeDocuments(context, 'saleSamples', generateSamples(context));
  await retrainSaleModel(context);
}
