import {buildIntegration} from '@dev/builders/integrations';
import {buildConsentRedirectUrl, FAKE_OAUTH_CLIENT} from '@dev/crm/zendeskRoutes';
import {CURRENT_DOCUMENT_ID} from '@domain';

import {captureLoadStates, captureScreen, expect} from '../support';
import {openSettingsRow} from '../support/adminSteps';
import {addSupportQueue, answerCall, chooseStatus} from '../support/agentSteps';
import {test} from '../support/crmFixture';
import {openRoute} from '../support/openRoute';

test('catalog', async ({crm, workspace}) => {
  const page = await crm.openCatalog();
  await expect(page.getByText('Know who’s calling')).toBeVisible();
  await captureScreen(page, 'integrations/catalog');

  await crm.connectHubSpot();
  const error = {code: 'crmTimeout', operation: 'lookup', occurredAt: 0, retryAt: 0} as const;
  await workspace.setDocument(
    'integrations',
    'activeCampaign',
    buildIntegration({system: 'activeCampaign', error}),
  );
  await expect(page.getByText(/^Synced/)).toBeVisible();
  await captureScreen(page, 'integrations/catalog-connected');

  await page.getByPlaceholder(/Search \d+ systems/).fill('Rolodex');
  await captureScreen(page, 'integrations/catalog-no-results');

  await page.getByPlaceholder(/Search \d+ systems/).fill('');
  await workspace.updateDocument('plan', CURRENT_DOCUMENT_ID, {features: []});
  await expect(page.getByText(/Your plan doesn’t include/)).toBeVisible();
  await captureScreen(page, 'integrations/catalog-locked');
});

test('connect form', async ({crm}) => {
  const page = await crm.openCatalog();
  await page.getByRole('button', {name: 'Zendesk'}).click();
  await page.getByRole('button', {name: 'Sign in to Zendesk'}).click();
  await captureScreen(page, 'integrations/connect-invalid');

  await crm.fillZendeskForm(page);
  await page.getByRole('button', {name: 'Sign in to Zendesk'}).click();
  const denyLink = page.frameLocator('iframe').getByRole('link', {name: 'Deny'});
  await expect(denyLink).toBeVisible();
  await captureScreen(page, 'integrations/connect-sign-in');

  await denyLink.click();
  await expect(page.getByText(/Access wasn’t granted/)).toBeVisible();
  await captureScreen(page, 'integrations/connect-denied');
});

test('detail', async ({crm}) => {
  const page = await crm.openCatalog();
  await page.getByRole('button', {name: 'HubSpot'}).click();
  await page.getByLabel('Access token', {exact: true}).fill(crm.accountKey);
  await captureScreen(page, 'integrations/connect-token');

  await page.getByRole('button', {name: 'Connect', exact: true}).click();
  await expect(page.getByText(/^Today/).filter({visible: true})).toBeVisible();
  await captureScreen(page, 'integrations/detail');

  await crm.updateAccount({fault: 'revokeToken'});
  await page.getByRole('button', {name: 'Sync now'}).click();
  await expect(page.getByText(/no longer accepts/)).toBeVisible();
  await captureScreen(page, 'integrations/detail-error');

  await page.getByRole('button', {name: 'Disconnect'}).click();
  await captureScreen(page, 'integrations/detail-disconnect');
});

test('card with a record', async ({crm, workspace, openPhone, carrier}) => {
  const {agent, businessPhone} = await addSupportQueue(workspace);
  await crm.connectHubSpot();
  const phone = await openPhone(agent);
  const {page} = phone;
  await chooseStatus(phone, 'Available');
  await carrier.placeCall({from: crm.customer.phone, to: businessPhone});
  await expect(page.getByText('€18,400')).toBeVisible();
  await captureScreen(page, 'integrations/card-incoming');

  await answerCall(phone);
  await captureScreen(page, 'integrations/card-in-call');

  await page.getByText('€18,400').click();
  await captureScreen(page, 'integrations/card-sheet');
});

test('card without a record', async ({crm, admin, workspace, openPhone, carrier, runCommand}) => {
  const {agent, businessPhone} = await addSupportQueue(workspace);
  await crm.updateAccount({contacts: []});
  await crm.connectHubSpot();
  const phone = await openPhone(agent);
  const {page} = phone;
  await chooseStatus(phone, 'Available');
  await crm.updateAccount({fault: 'hang'});
  await carrier.placeCall({from: crm.customer.phone, to: businessPhone});
  await answerCall(phone);
  await expect(page.getByText('CRM unavailable')).toBeVisible({timeout: 30_000});
  await captureScreen(page, 'integrations/card-unavailable');

  await page.getByRole('button', {name: 'Retry'}).click();
  await captureScreen(page, 'integrations/card-loading');

  await crm.updateAccount({fault: null});
  await page.getByRole('button', {name: 'Retry'}).click();
  await expect(page.getByText('No match in HubSpot')).toBeVisible();
  await captureScreen(page, 'integrations/card-no-match');

  await crm.replaceCustomer({firstName: 'Maximiliane-Alexandra', lastName: 'von Hohenberg-Lind'});
  const values = {subdomain: crm.accountKey, ...FAKE_OAUTH_CLIENT};
  const {authorizationUrl} = await runCommand(admin, 'startIntegrationSignIn', {
    system: 'zendesk',
    values,
  });
  const redirectUrl = buildConsentRedirectUrl(new URL(authorizationUrl).searchParams.get('url')!);
  await runCommand(admin, 'finishIntegrationSignIn', {system: 'zendesk', redirectUrl});
  await expect(page.getByText('Invoice shows the old address')).toBeVisible();
  await captureScreen(page, 'integrations/card-ticket-long-name');
});

test('load states', async ({workspace: {workspaceId}, admin, openPhone}) => {
  await captureLoadStates(await openPhone(admin), [
    {
      name: 'integrations/catalog',
      queries: ['integrations'],
      openScreen: phone => openSettingsRow(phone, 'Integrations'),
    },
    {
      name: 'integrations/detail',
      queries: ['integrations'],
      openScreen: phone =>
        openRoute(phone, workspaceId, {name: 'IntegrationDetail', params: {system: 'hubspot'}}),
    },
  ]);
});
