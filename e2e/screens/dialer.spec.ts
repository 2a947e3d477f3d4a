import {mergeTests} from '@playwright/test';

import {captureLoadStates, captureScreen, expect, type Phone} from '../support';
import {chooseRadio, pressButton, submitSheet} from '../support/adminSteps';
import {test as crmTest} from '../support/crmFixture';
import {
  addLeads,
  completeCall,
  openDialer,
  resolveDial,
  startDialing,
} from '../support/dialerSteps';
import {test as dialerTest} from '../support/dialerTest';
import {openRoute} from '../support/openRoute';
import {findTimezone} from '../support/timezones';

const test = mergeTests(dialerTest, crmTest);

const LONG_LIST_NAME = 'Spring trade fair follow-ups, Benelux 27';
const LEAD_NAMES = [
  'Sofia Marino',
  'Maximiliana Featherstonehaugh-Cholmondel',
  'Omar Farouk',
  'Priya Shah',
] as const;

function scrollToCounters({page}: Phone): Promise<void> {
  return page.getByText('Dialed').evaluate(element => element.scrollIntoView({block: 'end'}));
}

test.beforeEach(({workspace, admin}) =>
  workspace.setDocument('saleModels', 'current', {
    hasNewSamples: false,
    trainedAt: Date.now(),
    model: {
      features: [{name: 'tag:retail', share: 0.3}],
      teamWeights: [1, 0.4],
      agents: [{id: admin.id, sampleCount: 200, weights: [0.3, 1.07]}],
    },
  }),
);

test('lead lists and set-up', async ({workspace, admin, openPhone}) => {
  await addLeads(workspace, [...LEAD_NAMES], {timezone: findTimezone({isCallable: false})});
  await workspace.addNumber();
  const phone = await openPhone(admin);
  const {page} = phone;
  await openDialer(phone);
  await expect(page.getByText('Create your first lead list')).toBeVisible();
  await captureScreen(page, 'dialer/empty');

  await pressButton(page, 'New lead list');
  await page.getByLabel('Name').fill(LONG_LIST_NAME);
  await pressButton(page, 'Create list');
  await expect(page.getByText('needs at least one contact')).toBeVisible();
  await captureScreen(page, 'dialer/list-editor-error');

  await pressButton(page, /^Pick contacts/);
  for (const name of LEAD_NAMES) {
    await page.getByRole('checkbox', {name}).click();
  }
  await captureScreen(page, 'dialer/contact-picker');
  await submitSheet(page);
  await pressButton(page, 'Create list');
  await pressButton(page, 'Set up a dialer session');
  await chooseRadio(page, /^Auto/);
  await captureScreen(page, 'dialer/session-editor');

  await pressButton(page, 'Create session');
  await expect(page.getByText('4 leads are outside calling hours')).toBeVisible();
  await captureScreen(page, 'dialer/outside-hours');

  await pressButton(page, 'Back');
  await captureScreen(page, 'dialer/list');

  await pressButton(page, 'Back');
  await captureScreen(page, 'dialer/sessions');

  await workspace.updateDocument('plan', 'current', {features: []});
  await expect(page.getByText('Reach more leads')).toBeVisible();
  await captureScreen(page, 'dialer/locked');
});

test('preview mode', async ({workspace, admin, crm, createSession, openPhone, carrier}) => {
  await workspace.addNumber();
  const contact = {tags: ['lead', 'retail'], company: 'Marino Retail'};
  const [sofia] = await addLeads(workspace, [...LEAD_NAMES], contact);
  await workspace.updateDocument('contacts', 'lead-3', {doNotCall: true});
  await createSession({mode: 'preview'});
  const phone = await openPhone(admin);
  const {page} = phone;
  await startDialing(phone);
  await expect(page.getByText('Marino Retail')).toBeVisible();
  await captureScreen(page, 'dialer/preview');

  await crm.replaceCustomer({
    firstName: 'Sofia',
    lastName: 'Marino',
    company: 'Marino Retail',
    phone: sofia,
  });
  await crm.connectHubSpot();
  await expect(page.getByText('€18,400')).toBeVisible();
  await captureScreen(page, 'dialer/preview-crm');

  await pressButton(page, 'Call');
  await resolveDial(carrier, sofia, 'busy');
  await pressButton(page, 'Close');
  await pressButton(page, /Leads and attempts/);
  await expect(page.getByText('1 try · Busy')).toBeVisible();
  await captureScreen(page, 'dialer/leads');

  await pressButton(page, /Sofia Marino/);
  await expect(page.getByText('Next try')).toBeVisible();
  await captureScreen(page, 'dialer/attempts');

  await pressButton(page, 'View contact');
  await pressButton(page, 'Dialing January leads');
  await phone.setAirplaneMode(true);
  await expect(page.getByRole('button', {name: 'Skip'})).toBeDisabled();
  await scrollToCounters(phone);
  await captureScreen(page, 'dialer/preview-offline');
});

test('auto mode', async ({workspace, admin, createSession, openPhone, carrier}) => {
  await workspace.addNumber();
  const [sofia, omar] = await addLeads(workspace, ['Sofia Marino', 'Omar Farouk', 'Priya Shah'], {
    tags: ['lead', 'retail'],
  });
  await createSession({mode: 'auto', dialRatio: 2});
  const phone = await openPhone(admin);
  const {page} = phone;
  await startDialing(phone);
  await resolveDial(carrier, sofia, 'answer');
  await expect(page.getByText('64% chance of a sale')).toBeVisible();
  await resolveDial(carrier, omar, 'answer');
  await captureScreen(page, 'dialer/in-call');

  await completeCall(phone, 'Sale');
  await expect(page.getByText('Calling 1 lead')).toBeVisible();
  await captureScreen(page, 'dialer/auto-slowed');

  await pressButton(page, 'End session');
  await page.getByRole('button', {name: 'End session'}).last().click();
  await expect(page.getByText('This session has finished')).toBeVisible();
  await scrollToCounters(phone);
  await captureScreen(page, 'dialer/finishing');

  await pressButton(page, 'Stop now');
  await expect(page.getByText('Finishing up…')).toBeHidden();
  await captureScreen(page, 'dialer/finished');
});

test('load states', async ({workspace, admin, createSession, openPhone}) => {
  test.slow();
  await workspace.addNumber();
  await addLeads(workspace, ['Sofia Marino']);
  await createSession({});

  async function openFromDialer(phone: Phone, ...buttonNames: (string | RegExp)[]) {
    await openDialer(phone);
    for (const name of buttonNames) {
      await pressButton(phone.page, name);
    }
  }

  await captureLoadStates(await openPhone(admin), [
    {name: 'dialer/sessions', queries: ['dialerSessions'], openScreen: openDialer},
    {
      name: 'dialer/session',
      documents: ['dialerSessions'],
      openScreen: phone => openFromDialer(phone, /connected/),
    },
    {
      name: 'dialer/leads',
      queries: ['dialerLeads'],
      openScreen: phone => openFromDialer(phone, /connected/, /^Leads and attempts/),
    },
    {
      name: 'dialer/list',
      documents: ['leadLists'],
      openScreen: phone => openFromDialer(phone, /1 contact/),
    },
  ]);
});

test('load states of the editors', async ({workspace: {workspaceId}, admin, openPhone}) => {
  await captureLoadStates(await openPhone(admin), [
    {
      name: 'dialer/list-editor',
      documents: ['leadLists'],
      openScreen: phone =>
        openRoute(phone, workspaceId, {name: 'LeadListEditor', params: {leadListId: 'spring'}}),
    },
    {
      name: 'dialer/session-editor',
      queries: ['leadLists'],
      openScreen: phone => openRoute(phone, workspaceId, {name: 'DialerSessionEditor', params: {}}),
    },
  ]);
});
