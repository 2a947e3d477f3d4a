import {buildCallback, buildVoicemail} from '@dev/builders/calls';
import {buildRecordedCall} from '@dev/builders/supervision';
import {writeDocuments} from '@dev/seed/writeDocuments';

import {captureLoadStates, captureScreen, expect, test, type Phone} from '../support';
import {pressButton} from '../support/adminSteps';
import {addSupportQueue, answerCall, chooseStatus} from '../support/agentSteps';
import {openRoute} from '../support/openRoute';
import {addSupervisor, openCallsSegment} from '../support/supervisorSteps';

test.slow();

async function openFromCallsTab(phone: Phone, ...buttonNames: RegExp[]): Promise<void> {
  await phone.openTab('Calls');
  for (const name of buttonNames) {
    await pressButton(phone.page, name);
  }
}

async function openCallDetail(phone: Phone): Promise<void> {
  await openCallsSegment(phone, 'History');
  await pressButton(phone.page, /Lena Weber/);
}

test('Home, the queue board and callbacks', async ({workspace, openPhone}) => {
  const {agent} = await addSupportQueue(workspace);
  await writeDocuments(workspace, 'callbacks', [buildCallback({requestedAt: Date.now()})]);

  await captureLoadStates(await openPhone(agent), [
    {name: 'home/sections', queries: ['queueEntries', 'callbacks']},
    {name: 'queueBoard/list', queries: ['queueEntries'], openScreen: openFromCallsTab},
    {
      name: 'callbacks/sheet',
      documents: ['callbacks'],
      openScreen: phone => openFromCallsTab(phone, /^Lena Weber/),
    },
  ]);
});

test('finished callbacks', async ({workspace, openPhone}) => {
  await captureLoadStates(await openPhone(await workspace.addMember()), [
    {
      name: 'callbacks/history',
      queries: ['callbacks'],
      openScreen: phone => openRoute(phone, workspace.workspaceId, {name: 'CallbackHistory'}),
    },
  ]);
});

test('a call and its transfer sheet', async ({workspace, openPhone, carrier}) => {
  const {agent, businessPhone} = await addSupportQueue(workspace);
  const phone = await openPhone(agent);
  await chooseStatus(phone, 'Available');
  await carrier.placeCall({from: await workspace.reserveCustomerNumber(), to: businessPhone});
  await answerCall(phone);

  await captureLoadStates(phone, [
    {
      name: 'transfer/users',
      queries: ['users'],
      isInCall: true,
      openScreen: ({page}) => pressButton(page, 'Transfer'),
    },
    {name: 'call/in-call', documents: ['calls'], isInCall: true},
  ]);
});

test('voicemail', async ({workspace, openPhone}) => {
  await writeDocuments(workspace, 'voicemails', [buildVoicemail({receivedAt: Date.now()})]);

  await captureLoadStates(await openPhone(await addSupervisor(workspace)), [
    {
      name: 'voicemail/list',
      queries: ['voicemails'],
      openScreen: phone => openFromCallsTab(phone, /^Voicemail/),
    },
    {
      name: 'voicemail/sheet',
      documents: ['voicemails'],
      openScreen: phone => openFromCallsTab(phone, /^Voicemail/, /^Lena Weber/),
    },
  ]);
});

test('history and call detail', async ({workspace, openPhone}) => {
  const now = Date.now();
  await writeDocuments(workspace, 'calls', [
    buildRecordedCall({startedAt: now, endedAt: now, transcriptId: 'call-1'}),
  ]);

  await captureLoadStates(await openPhone(await addSupervisor(workspace)), [
    {
      name: 'history/list',
      queries: ['calls'],
      openScreen: phone => openCallsSegment(phone, 'History'),
    },
    {name: 'callDetail/call', documents: ['calls'], openScreen: openCallDetail},
    {name: 'callDetail/transcript', documents: ['transcripts'], openScreen: openCallDetail},
  ]);
});

test('server outage', async ({config, workspace, openPhone}) => {
  const phone = await openPhone((await addSupportQueue(workspace)).agent);
  const {page} = phone;
  await openCallsSegment(phone, 'History');
  await expect(page.getByText('No calls yet')).toBeVisible();

  // An error status closes the Firestore channel at once, whereas an aborted request is retried.
  await page.route(
    ({port}) => Number(port) === config.ports.firestore,
    route => route.fulfill({status: 503}),
  );
  await page.getByRole('checkbox', {name: 'Flagged'}).click();
  await expect(page.getByText('No saved calls match')).toBeVisible();
  await captureScreen(page, 'history/outage');

  await page.getByRole('tab', {name: 'Queue'}).click();
  await pressButton(page, 'Finished');
  await expect(page.getByRole('heading', {name: 'Can’t reach Dialtide'})).toBeVisible();
  await captureScreen(page, 'callbacks/history-outage');
});
