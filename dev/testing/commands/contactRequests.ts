import {range} from 'es-toolkit';

import {buildContact} from '../../builders/contacts';
import {ACCOUNT_KEY} from '../../crm/createCrmTestContext';
import {buildConsentRedirectUrl, FAKE_OAUTH_CLIENT} from '../../crm/zendeskRoutes';
import {CUSTOMER_PHONE} from '../calls';
import type {RequestContext, RequestTable} from './createRequestContext';

const IMPORT_ROW_COUNT = 20;
const HUBSPOT_INPUT = {system: 'hubspot', values: {accessToken: ACCOUNT_KEY}} as const;
const ZENDESK_INPUT = {
  system: 'zendesk',
  values: {subdomain: ACCOUNT_KEY, ...FAKE_OAUTH_CLIENT},
} as const;

async function prepareIntegration<Fields extends object>(context: RequestContext, fields: Fields) {
  await context.runCommand(context.admin, 'connectIntegration', HUBSPOT_INPUT);
  await context.flushPendingEvents();
  return {caller: context.admin, input: {system: HUBSPOT_INPUT.system, ...fields}};
}

export const contactRequests = {
  createContact: async ({admin, createId, createPhone}) => ({
    caller: admin,
    input: {contactId: createId(), fields: buildContact({phone: createPhone()})},
  }),
  updateContact: async ({admin, addContact}) => ({
    caller: admin,
    input: {contactId: (await addContact()).id, changes: {tags: ['vip']}},
  }),
  deleteContact: async ({admin, addContact}) => ({
    caller: admin,
    input: {contactId: (await addContact()).id},
  }),
  setPhoneRestriction: async ({admin, addContact}) => ({
    caller: admin,
    input: {phone: (await addContact()).phone, restriction: 'doNotCall', isEnabled: true},
  }),
  getPhoneTimezone: async ({admin, createPhone}) => ({
    caller: admin,
    input: {phone: createPhone()},
  }),
  importContacts: async ({admin, createPhone}) => ({
    caller: admin,
    input: {rows: range(IMPORT_ROW_COUNT).map(() => buildContact({phone: createPhone()}))},
  }),
  connectIntegration: async ({admin}) => ({caller: admin, input: HUBSPOT_INPUT}),
  startIntegrationSignIn: async ({admin}) => ({caller: admin, input: ZENDESK_INPUT}),
  async finishIntegrationSignIn({admin, runCommand}) {
    const {authorizationUrl} = await runCommand(admin, 'startIntegrationSignIn', ZENDESK_INPUT);
    return {
      caller: admin,
      input: {system: 'zendesk', redirectUrl: buildConsentRedirectUrl(authorizationUrl)},
    };
  },
  testIntegration: context => prepareIntegration(context, {}),
  updateIntegration: context =>
    prepareIntegration(context, {syncsContacts: true, logsCalls: false}),
  syncIntegration: context => prepareIntegration(context, {}),
  disconnectIntegration: context => prepareIntegration(context, {}),
  lookUpCrmRecords: context => prepareIntegration(context, {phone: CUSTOMER_PHONE}),
} satisfies Partial<RequestTable>;
