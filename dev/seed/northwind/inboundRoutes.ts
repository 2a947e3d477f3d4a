import type {PhoneNumber} from '@domain';

import {GERMAN_NUMBER, MAIN_NUMBER, SUPPORT_NUMBER, US_NUMBER} from './numbers';
import type {WeightedItems} from '../Random';

export interface InboundRoute {
  number: PhoneNumber;
  /** Each digit answers one IVR prompt. */
  digits: string;
}

/** The routes to the Sales, Support and Billing queues, weighted by their share of callers. */
export const INBOUND_ROUTES: WeightedItems<InboundRoute> = [
  [{number: MAIN_NUMBER, digits: '1'}, 22],
  [{number: MAIN_NUMBER, digits: '2'}, 35],
  [{number: MAIN_NUMBER, digits: '31'}, 10],
  [{number: MAIN_NUMBER, digits: '32'}, 3],
  [{number: SUPPORT_NUMBER, digits: ''}, 12],
  [{number: US_NUMBER, digits: ''}, 8],
  [{number: GERMAN_NUMBER, digits: ''}, 4],
];
