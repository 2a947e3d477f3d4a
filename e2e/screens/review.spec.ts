import {buildAlert, buildRecordedCall} from '@dev/builders/supervision';
import {writeDocuments} from '@dev/seed/writeDocuments';

import {captureScreen, ensureSeedData, expect, test} from '../support';
import {chooseRadio, pressButton, submitSheet} from '../support/adminSteps';
import {addSupervisor, openCallsSegment} from '../support/supervisorSteps';

const LONG_NAME = 'Maximiliane Featherstonehaugh-Wolfeschle';
const SUPERVISOR_LOGIN = {email: 'sofia@northwind.example'};

test.slow();

test('seeded history', async ({config, openPhone}) => {
  await ensureSeedData(config);
  const phone = await openPhone(SUPERVISOR_LOGIN);
  const {page} = phone;
  const featuredRow = page.getByRole('button', {name: /Lena Weber.*Maya.*Follow-up/}).first();
  await openCallsSegment(phone, 'History');
  await expect(page.getByRole('button', {name: /Daniel Kim/}).first()).toBeVisible();
  await captureScreen(page, 'history/list');

  await pressButton(page, /^Date,/);
  await captureScreen(page, 'history/date-sheet');
  await submitSheet(page, 'Close');
  await pressButton(page, /^Agent,/);
  await chooseRadio(page, 'Maya Okafor');
  await featuredRow.click();
  await expect(page.getByText('1 keyword')).toBeVisible();
  await captureScreen(page, 'callDetail/transcript');

  await page.getByRole('tab', {name: 'Quality'}).click();
  await pressButton(page, /^Keywords/);
  await page.getByRole('button', {name: 'Pause'}).last().click();
  await page.getByText('detected in English only').scrollIntoViewIfNeeded();
  await captureScreen(page, 'callDetail/quality');

  await page.getByRole('tab', {name: 'Transcript'}).click();
  await page.getByRole('textbox', {name: /^Comment at/}).fill('Try “most teams see it”.');
  await captureScreen(page, 'callDetail/comment');
  await page.getByRole('textbox', {name: /^Comment at/}).clear();
  await pressButton(page, 'Edit comment');
  await captureScreen(page, 'callDetail/comment-sheet');
  await submitSheet(page, 'Close');

  await phone.setAirplaneMode(true);
  await phone.restart();
  await openCallsSegment(phone, 'History');
  await expect(page.getByText('Showing calls saved')).toBeVisible();
  await captureScreen(page, 'history/offline');
  await featuredRow.click();
  await captureScreen(page, 'callDetail/offline');
  await page.getByRole('tab', {name: 'Journey'}).click();
  await page.getByText('Direction', {exact: true}).last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'callDetail/call-events');
});

test('training needs', async ({config, openPhone}) => {
  await ensureSeedData(config);
  const {page} = await openPhone(SUPERVISOR_LOGIN);
  await page.getByRole('button', {name: /^Ben Carter/}).click();
  await page
    .getByText('Average quality score')
    .evaluate(element => element.scrollIntoView({block: 'center'}));
  await captureScreen(page, 'callDetail/training-needs');
});

test('history and alert states', async ({workspace, openPhone}) => {
  const phone = await openPhone(await addSupervisor(workspace));
  const {page} = phone;
  await openCallsSegment(phone, 'History');
  await expect(page.getByText('No calls yet')).toBeVisible();
  await captureScreen(page, 'history/empty');
  await page.getByRole('checkbox', {name: 'Flagged'}).click();
  await expect(page.getByText('No matches')).toBeVisible();
  await captureScreen(page, 'history/no-results');

  const now = Date.now();
  const call = buildRecordedCall({
    contactName: LONG_NAME,
    startedAt: now,
    endedAt: now,
    recording: null,
    awaitsRecording: true,
  });
  await writeDocuments(workspace, 'alerts', [
    buildAlert({id: 'first', raisedAt: now}),
    buildAlert({
      id: 'second',
      raisedAt: now,
      speaker: 'customer',
      contactName: LONG_NAME,
      severity: 'critical',
      phrase: 'legal action',
      excerpt: 'If this happens again, we’ll be taking legal action against you.',
    }),
  ]);
  await pressButton(page, 'View');
  await expect(page.getByRole('button', {name: 'Acknowledge all'})).toBeVisible();
  await captureScreen(page, 'alerts/open');
  await pressButton(page, 'Acknowledge all');
  await page.getByRole('button', {name: 'Acknowledge', exact: true}).last().click();
  await expect(page.getByRole('heading', {name: 'No open alerts'})).toBeVisible();
  await captureScreen(page, 'alerts/empty');
  await page.getByRole('tab', {name: 'Acknowledged'}).click();
  await expect(page.getByText('Acknowledged by Sofia')).toHaveCount(2);
  await captureScreen(page, 'alerts/acknowledged');

  await workspace.setDocument('calls', call.id, {
    ...call,
    workspaceId: workspace.workspaceId,
    endedAt: Date.now(),
  });
  await page.getByRole('button', {name: 'Review call'}).first().click();
  await expect(page.getByText('Preparing the recording')).toBeVisible();
  await captureScreen(page, 'callDetail/processing');
});
