import {z} from 'zod';

import type {CrmLookup} from './crmLookup';
import {CRM_SYSTEM_IDS} from './crmSystems';
import type {CrmFailureCode, Integration} from './integration';
import type {CrmCallLog, IntegrationAuthorization, IntegrationCredentials} from './serverDocuments';
import {defineCommand} from '../api/defineCommand';
import {e164Schema} from '../phone';

const systemInputSchema = z.object({system: z.enum(CRM_SYSTEM_IDS)});
/** The handler validates values with buildCrmValuesSchema(system). */
const connectInputSchema = systemInputSchema.extend({values: z.record(z.string(), z.string())});

const PAID_ADMIN_COMMAND = {
  access: 'admin',
  workload: 'bulk',
  paidFeature: 'integrations',
} as const;

export const integrationCommands = {
  /** Tests the values and stores them only on success. For systems without requiresSignIn. */
  connectIntegration: defineCommand({...PAID_ADMIN_COMMAND, input: connectInputSchema}),
  startIntegrationSignIn: defineCommand({
    ...PAID_ADMIN_COMMAND,
    input: connectInputSchema,
    output: z.object({authorizationUrl: z.string()}),
  }),
  finishIntegrationSignIn: defineCommand({
    ...PAID_ADMIN_COMMAND,
    input: systemInputSchema.extend({redirectUrl: z.url().max(8000)}),
  }),
  testIntegration: defineCommand({...PAID_ADMIN_COMMAND, input: systemInputSchema}),
  updateIntegration: defineCommand({
    ...PAID_ADMIN_COMMAND,
    input: systemInputSchema.extend({syncsContacts: z.boolean(), logsCalls: z.boolean()}),
  }),
  /** Starts a contact sync, which reports its progress in the Integration. */
  syncIntegration: defineCommand({...PAID_ADMIN_COMMAND, input: systemInputSchema}),
  /** Available on every plan, so that credentials can be deleted after a downgrade. */
  disconnectIntegration: defineCommand({
    access: 'admin',
    workload: 'bulk',
    input: systemInputSchema,
  }),
  /** Refreshes the number's CrmLookup documents. */
  lookUpCrmRecords: defineCommand({
    access: 'agent',
    workload: 'bulk',
    paidFeature: 'integrations',
    input: z.object({phone: e164Schema}),
  }),
};

export type IntegrationErrorCode =
  | CrmFailureCode
  | 'crmInvalidSubdomain'
  | 'crmInvalidValue'
  | 'crmSignInDenied'
  | 'crmSignInExpired';

export interface IntegrationCollections {
  integrations: Integration;
  crmLookups: CrmLookup;
  /** No client can read the next three collections. */
  integrationCredentials: IntegrationCredentials;
  integrationAuthorizations: IntegrationAuthorization;
  crmCallLogs: CrmCallLog;
}
