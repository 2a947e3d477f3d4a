import {pick} from 'es-toolkit';

import type {CrmSystem} from '@domain';

import {FakeCrm} from './FakeCrm';
import type {FakeCrmContact} from './fakeCrmAccount';
import {buildConsentRedirectUrl, FAKE_OAUTH_CLIENT} from './zendeskRoutes';
import {buildCrmRecord} from '../builders/integrations';
import {createQueueTestContext, CUSTOMER_PHONE} from '../testing/calls';
import type {TestContextOptions} from '../testing/createTestContext';

/** Both the HubSpot access token and the Zendesk subdomain of the fake account. */
export const ACCOUNT_KEY = 'northwind';

export const CRM_CUSTOMER: FakeCrmContact = {
  firstName: 'Lena',
  lastName: 'Weber',
  phone: CUSTOMER_PHONE,
  ...pick(buildCrmRecord(), ['company', 'email', 'deals', 'notes']),
};

/** A queue test context with an admin and a fake CRM account that knows the default customer. */
export async function createCrmTestContext(options: TestContextOptions = {}) {
  const crm = new FakeCrm();
  const account = crm.updateAccount(ACCOUNT_KEY, {contacts: [CRM_CUSTOMER]});
  const context = await createQueueTestContext({...options, dependencies: {crmTransport: crm}});
  const {workspace, runCommand, flushPendingEvents} = context;
  const admin = await workspace.addUser({id: 'alex', role: 'admin'});

  async function connectHubSpot(): Promise<void> {
    await runCommand(admin, 'connectIntegration', {
      system: 'hubspot',
      values: {accessToken: ACCOUNT_KEY},
    });
    await flushPendingEvents();
  }

  async function startZendeskSignIn(): Promise<string> {
    const values = {subdomain: ACCOUNT_KEY, ...FAKE_OAUTH_CLIENT};
    return (await runCommand(admin, 'startIntegrationSignIn', {system: 'zendesk', values}))
      .authorizationUrl;
  }

  async function connectZendesk(): Promise<void> {
    const redirectUrl = buildConsentRedirectUrl(await startZendeskSignIn());
    await runCommand(admin, 'finishIntegrationSignIn', {system: 'zendesk', redirectUrl});
    await flushPendingEvents();
  }

  /** Advances the clock, then runs reconcileState and the timers that it schedules. */
  async function reconcileAfter(durationMs: number): Promise<void> {
    await context.advanceClock(durationMs);
    await context.server.reconcileState();
    await flushPendingEvents();
  }

  return {
    ...context,
    crm,
    account,
    admin,
    connectHubSpot,
    startZendeskSignIn,
    connectZendesk,
    reconcileAfter,
    requestLookup: (phone = CUSTOMER_PHONE) =>
      runCommand(context.maya, 'lookUpCrmRecords', {phone}),
    getIntegration: (system: CrmSystem = 'hubspot') =>
      workspace.getDocument('integrations', system),
    getLookup: (system: CrmSystem = 'hubspot') =>
      workspace.getDocument('crmLookups', `${system}:${CUSTOMER_PHONE}`),
  };
}
