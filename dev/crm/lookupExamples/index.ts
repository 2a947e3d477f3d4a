import type {CrmSystem} from '@domain';

import {billingExamples} from './billingExamples';
import {commerceExamples} from './commerceExamples';
import {fullFeaturedExamples} from './fullFeaturedExamples';
import {hostedCrmExamples} from './hostedCrmExamples';
import type {LookupExample} from './LookupExample';
import {marketingExamples} from './marketingExamples';
import {operationsExamples} from './operationsExamples';
import {selfHostedCrmExamples} from './selfHostedCrmExamples';
import {supportExamples} from './supportExamples';

export const LOOKUP_EXAMPLES: Record<CrmSystem, LookupExample> = {
  ...fullFeaturedExamples,
  ...hostedCrmExamples,
  ...selfHostedCrmExamples,
  ...supportExamples,
  ...commerceExamples,
  ...billingExamples,
  ...marketingExamples,
  ...operationsExamples,
};
