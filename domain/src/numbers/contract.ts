import {z} from 'zod';

import type {PhoneNumber} from './phoneNumber';
import type {TargetProblem} from './routingConfig';
import {defineCommand} from '../api/defineCommand';
import {businessHoursSchema} from '../businessHours';
import {idSchema} from '../common';
import {countrySchema, e164Schema} from '../phone';
import {routeTargetSchema} from '../routing/routeTarget';
import {numberCapabilitiesSchema, telephonyResultSchemas, type AvailableNumber} from '../telephony';

export const MAX_AREA_CODE_LENGTH = 6;

const numberIdInputSchema = z.object({numberId: idSchema});

const numberOfferSchema = telephonyResultSchemas.searchNumbers.element.extend({
  e164: e164Schema,
  locality: z.string().max(200).nullable(),
  monthlyCost: z.object({minorUnits: z.int(), currency: z.string().regex(/^[A-Z]{3}$/)}),
});

export const numberCommands = {
  searchNumbers: defineCommand({
    access: 'admin',
    workload: 'bulk',
    input: z.object({
      country: countrySchema,
      areaCode: z.string().regex(/^\d*$/).max(MAX_AREA_CODE_LENGTH),
      /** A true value requires that capability. */
      capabilities: numberCapabilitiesSchema,
    }),
    output: z.custom<AvailableNumber[]>(),
  }),
  /**
   * offer is the search result whose monthlyCost the admin confirmed. Repeating the command returns
   * the number that the workspace already holds.
   */
  purchaseNumber: defineCommand({
    access: 'admin',
    workload: 'bulk',
    input: z.object({offer: numberOfferSchema}),
    output: z.custom<Pick<PhoneNumber, 'id' | 'state'>>(),
  }),
  assignNumber: defineCommand({
    access: 'admin',
    input: numberIdInputSchema.extend({target: routeTargetSchema}),
  }),
  setDefaultNumber: defineCommand({access: 'admin', input: numberIdInputSchema}),
  setBusinessHours: defineCommand({
    access: 'admin',
    input: z.object({
      numberIds: z.array(idSchema).min(1).max(500),
      businessHours: businessHoursSchema,
    }),
  }),
  /** Also cancels a pending purchase and removes a failed one. */
  releaseNumber: defineCommand({access: 'admin', workload: 'bulk', input: numberIdInputSchema}),
};

export type NumberErrorCode =
  | 'numberUnavailable'
  | 'numberPriceChanged'
  | 'numberLimitReached'
  | 'numberCannotCall'
  | 'numberSendsCampaign'
  | 'targetInUse'
  | TargetProblem;

export interface NumberCollections {
  numbers: PhoneNumber;
  /** One server-only document, which every change to numbers, queues and menus increments. */
  routingRevisions: {revision: number};
}
