import {
  buildCall,
  buildCallback,
  buildCallHandling,
  buildCallVisit,
  buildQueueEntry,
  buildVoicemail,
} from '@dev/builders/calls';
import {writeDocuments} from '@dev/seed/writeDocuments';
import type {StackWorkspace} from '@dev/stack/StackWorkspace';
import {DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, type Callback, type User} from '@domain';

import {captureScreen, expect, test} from '../support';
import {addSupportQueue, chooseStatus} from '../support/agentSteps';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Wolkenberg';
const BILLING = {queueId: 'billing', queueName: 'Billing'};
const CLAIMANT = {claimedBy: 'ben', claimedByName: 'Ben Carter'};

async function addCallbacks(workspace: StackWorkspace, agent: User): Promise<void> {
  const now = Date.now();
  const note = 'Sent the annual quote. She will confirm after Tuesday’s board meeting.';
  const visits = [buildCallVisit({handling: buildCallHandling({agentId: agent.id, note})})];
  const variants: Partial<Callback>[] = [
    {contactName: 'Daniel Kim', requestedAt: now - 6 * MINUTE_MS},
    {contactName: 'Omar Farouk', state: 'claimed', ...CLAIMANT},
    {contactName: 'Jonas Becker', ...BILLING, waitingCallId: 'call-2'},
    {contactName: 'Ana Ruiz', ...BILLING, dueAt: now + 9 * MINUTE_MS, attemptCount: 1},
    {kind: 'scheduled', dueAt: now + HOUR_MS, ownerId: agent.id, ownerName: agent.name},
    {
      contactName: LONG_NAME,
      kind: 'scheduled',
      dueAt: now + DAY_MS,
      ownerId: 'tom',
      ownerName: 'Tom Hale',
    },
    {contactName: 'Priya Shah', state: 'done', closedAt: now, attemptCount: 2, ...CLAIMANT},
    {contactName: null, state: 'failed', closedAt: now - DAY_MS, attemptCount: 3, ...CLAIMANT},
  ];
  await writeDocuments(workspace, 'calls', [
    buildCall({participantIds: [agent.id], endedAt: now, visits}),
  ]);
  await writeDocuments(
    workspace,
    'callbacks',
    variants.map((fields, index) =>
      buildCallback({id: `callback-${index}`, requestedAt: now - 2 * MINUTE_MS, ...fields}),
    ),
  );
}

/** The entries have no calls. None can be matched, so routing leaves them alone. */
async function addQueueEntries(workspace: StackWorkspace): Promise<void> {
  const getWaitFields = (waitSeconds: number) => {
    const enqueuedAt = Date.now() - waitSeconds * SECOND_MS;
    return {id: `entry-${waitSeconds}`, enqueuedAt, orderedAt: enqueuedAt};
  };
  const unmatchedFields = {...BILLING, requiredSkills: ['German']};
  await writeDocuments(workspace, 'queueEntries', [
    buildQueueEntry({...getWaitFields(48), ...unmatchedFields, contactName: 'Jonas Becker'}),
    buildQueueEntry({...getWaitFields(5), ...unmatchedFields, contactId: null, contactName: null}),
    buildQueueEntry({
      ...getWaitFields(0),
      contactName: 'Priya Shah',
      state: 'ringing',
      ringingAgentName: 'Tom Hale',
    }),
  ]);
}

test('queue board and callbacks', async ({workspace, openPhone}) => {
  test.slow();
  const {agent} = await addSupportQueue(workspace);
  await workspace.addQueue({id: 'billing', name: 'Billing', memberIds: [agent.id]});
  const phone = await openPhone(agent);
  const {page} = phone;
  const closeSheet = () => page.getByRole('button', {name: 'Close', exact: true}).click();
  await chooseStatus(phone, 'Available');
  await phone.openTab('Calls');
  await expect(page.getByText('No one is waiting')).toBeVisible();
  await captureScreen(page, 'queueBoard/empty');

  await addCallbacks(workspace, agent);
  await addQueueEntries(workspace);
  await writeDocuments(workspace, 'voicemails', [
    buildVoicemail({participantIds: [agent.id], receivedAt: Date.now() - HOUR_MS}),
  ]);
  await expect(page.getByText('Support · ringing Tom')).toBeVisible();
  await captureScreen(page, 'queueBoard/content');
  await phone.openTab('Home');
  await captureScreen(page, 'queueBoard/home');

  await phone.openTab('Calls');
  await page.getByRole('button', {name: 'Queues, My queues'}).click();
  await page.getByRole('radio', {name: 'Support'}).click();
  await captureScreen(page, 'queueBoard/filtered');
  await page.getByRole('button', {name: /Lena Weber Support/}).click();
  await expect(page.getByText('Note from the call')).toBeVisible();
  await captureScreen(page, 'callbacks/own');
  await closeSheet();
  await page.getByRole('button', {name: LONG_NAME}).click();
  await captureScreen(page, 'callbacks/reserved');
  await closeSheet();

  await page.getByRole('button', {name: 'Finished'}).click();
  await expect(page.getByText('Not reached')).toBeVisible();
  await captureScreen(page, 'callbacks/history');
  await page.getByRole('button', {name: /reached by Ben/}).click();
  await expect(page.getByText('Reached by Ben Carter')).toBeVisible();
  await phone.setAirplaneMode(true);
  await captureScreen(page, 'callbacks/done-offline');
});

test('queue board without queues', async ({workspace, openPhone}) => {
  const phone = await openPhone(await workspace.addMember({role: 'admin'}));
  await phone.openTab('Calls');
  await expect(phone.page.getByText('No queues yet')).toBeVisible();
  await captureScreen(phone.page, 'queueBoard/no-queues');

  await phone.setAirplaneMode(true);
  await phone.restart();
  await phone.openTab('Calls');
  await captureScreen(phone.page, 'queueBoard/offline');
});
