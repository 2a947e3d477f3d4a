import {buildActiveCall, buildCallHandling, buildCallVisit} from '@dev/builders/calls';
import {storeKeywordRules} from '@dev/builders/storeKeywordRules';
import {NORTHWIND_KEYWORD_RULES} from '@dev/seed/northwind/keywordRules';
import {MINUTE_MS} from '@domain';

import {captureLoadStates, captureScreen, expect, test} from '../support';
import {addAdmin, openSettingsRow, pressButton, submitSheet} from '../support/adminSteps';
import {openRoute} from '../support/openRoute';
import {addSupervisor, openCallsSegment, startTranscribedCall} from '../support/supervisorSteps';

const LONG_NAME = 'Maximiliane Featherstonehaugh-Wolfeschle';

test.slow();

test('keyword rules', async ({workspace, openPhone}) => {
  const phone = await openPhone(await addAdmin(workspace));
  const {page} = phone;
  await openSettingsRow(phone, 'Keywords');
  await expect(page.getByText('Add your first keyword')).toBeVisible();
  await captureScreen(page, 'keywords/empty');

  await pressButton(page, 'New keyword');
  await pressButton(page, 'Save');
  await captureScreen(page, 'keywords/new-error');
  await submitSheet(page, 'Close');

  await storeKeywordRules(workspace, NORTHWIND_KEYWORD_RULES);
  await expect(page.getByText('legal action')).toBeVisible();
  await captureScreen(page, 'keywords/list');
  await pressButton(page, /^guarantee/);
  await page.getByLabel('Try a sentence').fill('I GUARANTEE it!');
  await captureScreen(page, 'keywords/edit');
  await submitSheet(page, 'Close');

  await workspace.updateDocument('plan', 'current', {features: []});
  await expect(page.getByText('Unlock keywords')).toBeVisible();
  await captureScreen(page, 'keywords/locked');

  await pressButton(page, 'Back');
  await openCallsSegment(phone, 'Live');
  await expect(page.getByText('Unlock live monitoring')).toBeVisible();
  await captureScreen(page, 'monitor/locked');
});

test('live monitor', async ({workspace, openPhone, carrier}) => {
  await storeKeywordRules(workspace, NORTHWIND_KEYWORD_RULES);
  const phone = await openPhone(await addSupervisor(workspace));
  const {page} = phone;
  await openCallsSegment(phone, 'Live');
  await expect(page.getByText('No one is on a call')).toBeVisible();
  await captureScreen(page, 'monitor/empty');

  const {agentPhone, agentLegId, customerLegId} = await startTranscribedCall({
    workspace,
    openPhone,
    carrier,
  });
  const handling = buildCallHandling({startedAt: Date.now() - 4 * MINUTE_MS});
  await workspace.setDocument(
    'calls',
    'held',
    buildActiveCall({
      id: 'held',
      workspaceId: workspace.workspaceId,
      state: 'hold',
      agentName: LONG_NAME,
      contactName: null,
      // Without connected legs, reconcileState leaves the call alone.
      customerLeg: {id: 'held', state: 'pending'},
      appLegs: [],
      visits: [buildCallVisit({handling})],
    }),
  );
  await carrier.speakLine(customerLegId, 'That sounds great. Will this cut our wait times?');
  await carrier.speakLine(agentLegId, 'I guarantee you’ll see it in a week.');
  await expect(page.getByText('Needs attention')).toBeVisible();
  await captureScreen(page, 'monitor/list-alert');
  await captureScreen(agentPhone.page, 'monitor/agent-alert');

  await pressButton(page, 'View');
  await page.getByRole('radio', {name: 'Whisper'}).click();
  await expect(page.getByRole('radio', {name: /Whisper.*On ·/})).toBeChecked();
  await captureScreen(page, 'monitor/sheet-whisper');
  await pressButton(agentPhone.page, 'Dismiss');
  await captureScreen(agentPhone.page, 'monitor/agent-whisper');

  await pressButton(page, 'See all');
  await expect(page.getByText('This call is still going')).toBeVisible();
  await captureScreen(page, 'monitor/live-detail');
  await pressButton(page, /^Whispering to Maya/);
  await carrier.hangUp(customerLegId);
  await expect(page.getByText('This call has ended')).toBeVisible();
  await captureScreen(page, 'monitor/sheet-ended');
});

test('load states', async ({workspace, openPhone}) => {
  await captureLoadStates(await openPhone(await addAdmin(workspace)), [
    {
      name: 'keywords/list',
      queries: ['keywordRules'],
      openScreen: phone => openSettingsRow(phone, 'Keywords'),
    },
    {
      name: 'monitor/sheet',
      documents: ['calls'],
      openScreen: phone =>
        openRoute(phone, workspace.workspaceId, {
          name: 'Tabs',
          params: {screen: 'Calls', params: {segment: 'live', callId: 'live'}},
        }),
    },
  ]);
  await captureLoadStates(await openPhone(await addSupervisor(workspace)), [
    {
      name: 'monitor/list',
      queries: ['calls'],
      openScreen: phone => openCallsSegment(phone, 'Live'),
    },
    {
      name: 'alerts/open',
      queries: ['alerts'],
      openScreen: ({page}) => pressButton(page, /^Keyword alerts/),
    },
  ]);
});
