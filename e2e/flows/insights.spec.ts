import {text} from 'node:stream/consumers';

import {buildCall} from '@dev/builders/calls';
import {buildAnsweredVisit, buildCallWithVisits} from '@dev/builders/kpis';

import {expect, test} from '../support';
import {addSupportQueue, answerCall, chooseStatus, endCall} from '../support/agentSteps';
import {storeKpiDocuments} from '../support/kpiSteps';
import {getNoonTimezone} from '../support/timezones';

test.describe('with real calls', () => {
  test.use({workspaceOptions: {workspace: {timezone: getNoonTimezone()}}});

  test(
    '10 offered and 8 answered calls show an answer rate of 80%',
    {tag: '@acceptance-11'},
    async ({workspace, openPhone, carrier}) => {
      test.slow();
      const {agent, businessPhone} = await addSupportQueue(workspace);
      const supervisor = await workspace.addMember({name: 'Sofia Marchetti', role: 'supervisor'});
      const parties = {from: await workspace.reserveCustomerNumber(), to: businessPhone};

      const abandonedLegIds = [await carrier.placeCall(parties), await carrier.placeCall(parties)];
      await expect.poll(() => workspace.listDocuments('queueEntries')).toHaveLength(2);
      await Promise.all(abandonedLegIds.map(legId => carrier.hangUp(legId)));

      const agentPhone = await openPhone(agent);
      await chooseStatus(agentPhone, 'Available');
      for (let callCount = 0; callCount < 8; callCount++) {
        await carrier.placeCall(parties);
        await answerCall(agentPhone);
        await endCall(agentPhone);
        await agentPhone.page.getByRole('radio', {name: 'Resolved'}).click();
        await agentPhone.page.getByRole('button', {name: 'Save and take next call'}).click();
      }
      await expect(agentPhone.page.getByRole('button', {name: '8 Calls today'})).toBeVisible();

      const phone = await openPhone(supervisor);
      await phone.openTab('Insights');
      await expect(phone.page.getByText('8 ÷ 10 = 80%')).toBeVisible();
      await expect(phone.page.getByRole('button', {name: 'Answer rate, 80%'})).toBeVisible();
    },
  );
});

test.describe('in a New York workspace', () => {
  const timezone = 'America/New_York';
  test.use({workspaceOptions: {workspace: {timezone}}});

  test('a call on Monday at 23:30 is on Monday when viewed in Berlin', async ({
    workspace,
    openPhone,
  }) => {
    const visit = buildAnsweredVisit({enqueuedAt: Date.parse('2025-01-14T04:30:00Z')});
    const call = buildCallWithVisits([visit], {policy: {...buildCall().policy, timezone}});
    await storeKpiDocuments(workspace, [call]);
    const supervisor = await workspace.addMember({role: 'supervisor'});
    const phone = await openPhone(supervisor, {timezoneId: 'Europe/Berlin'});
    const {page} = phone;

    await phone.openTab('Insights');
    await page.getByRole('button', {name: 'Change dates'}).click();
    for (const fieldName of [/^From/, /^To,/]) {
      await page.getByRole('button', {name: fieldName}).click();
      await page.getByLabel('Pick a date').fill('2025-01-13');
      await page.getByRole('button', {name: 'Done'}).click();
    }
    await page.getByRole('button', {name: 'Apply'}).click();
    await expect(page.getByRole('button', {name: 'Dates, Mon 13 Jan'})).toBeVisible();
    await expect(page.getByRole('button', {name: 'Answer rate, 100%'})).toBeVisible();

    await page.getByRole('img', {name: 'Answer rate chart'}).click({position: {x: 320, y: 60}});
    await expect(page.getByText('23:00–00:00 · 100%')).toBeVisible();

    await page.getByRole('button', {name: 'Export as CSV'}).click();
    const download = page.waitForEvent('download');
    await page.getByRole('button', {name: 'By day'}).click();
    expect(await text(await (await download).createReadStream())).toContain(
      '2025-01-13,Monday,All queues,All agents,America/New_York,1,1,',
    );
  });
});

test('queue and agent filters combine in comparisons and drill-downs', async ({
  workspace,
  openPhone,
}) => {
  const {agent} = await addSupportQueue(workspace);
  const supervisor = await workspace.addMember({name: 'Sofia Marchetti', role: 'supervisor'});
  await storeKpiDocuments(workspace, [
    buildCallWithVisits([buildAnsweredVisit({enqueuedAt: Date.now()}, {agentId: agent.id})]),
  ]);
  const phone = await openPhone(supervisor);
  const {page} = phone;

  await phone.openTab('Insights');
  await page.getByRole('button', {name: /^Queues/}).click();
  await page.getByRole('button', {name: /^Support, 1,/}).click();
  await page.getByRole('button', {name: /^Agents/}).click();
  await page.getByRole('button', {name: /^Maya Okafor, 1,/}).click();
  await expect(page.getByText('Support is busiest with 1 call')).toBeVisible();
  await page.getByRole('button', {name: /^Answered, 1,/}).click();

  await expect(page.getByText(/ · Support · Maya Okafor$/)).toBeVisible();
  await expect(page.getByRole('button', {name: /Lena Weber/})).toBeVisible();
});
