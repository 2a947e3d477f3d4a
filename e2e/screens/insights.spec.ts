import type {Page} from '@playwright/test';

import {captureLoadStates, captureScreen, ensureSeedData, expect, test} from '../support';
import {scrollToHeading} from '../support/kpiSteps';
import {openRoute} from '../support/openRoute';

const SUPERVISOR = {email: 'sofia@northwind.example'};

test.slow();

async function captureSheet(page: Page, buttonName: string | RegExp, name: string) {
  await page.getByRole('button', {name: buttonName}).click();
  await captureScreen(page, name);
  await page.getByRole('button', {name: 'Close'}).click();
}

test('report', async ({config, openPhone}) => {
  await ensureSeedData(config);
  const phone = await openPhone(SUPERVISOR);
  const {page} = phone;
  await phone.openTab('Insights');
  await expect(page.getByText('Answered calls ÷ offered calls')).toBeVisible();
  await captureScreen(page, 'insights/report');

  await page.getByRole('button', {name: /^Handle time/}).click();
  await page.getByRole('img', {name: 'Average handle time chart'}).click();
  await scrollToHeading(page, 'Average handle time');
  await captureScreen(page, 'insights/trend-reading');

  await page.getByRole('img', {name: 'Busiest times chart'}).click();
  await scrollToHeading(page, 'Calls by hour');
  await captureScreen(page, 'insights/volume');
  await scrollToHeading(page, 'Busiest times');
  await captureScreen(page, 'insights/heat-map');
  await scrollToHeading(page, 'Outcomes');
  await captureScreen(page, 'insights/outcomes');
});

test('sheets', async ({config, openPhone}) => {
  await ensureSeedData(config);
  const phone = await openPhone(SUPERVISOR);
  const {page} = phone;
  await phone.openTab('Insights');
  await captureSheet(page, 'Export as CSV', 'insights/export');
  await captureSheet(page, 'Show Answer rate as a table', 'insights/table');
  await page.getByRole('button', {name: /^Dates/}).click();
  await captureScreen(page, 'insights/dates');
  await page.getByRole('radio', {name: 'Last 30 days'}).click();
  await page.getByRole('radio', {name: 'Day', exact: true}).click();
  await scrollToHeading(page, 'Answer rate');
  await captureScreen(page, 'insights/30-days');
});

test('analysis', async ({config, openPhone}) => {
  await ensureSeedData(config);
  const phone = await openPhone(SUPERVISOR);
  const {page} = phone;
  await phone.openTab('Insights');
  await page.getByRole('button', {name: /^(Add \d+ agent|Staffing advice)/}).click();
  await expect(page.getByText('Estimate', {exact: true})).toBeVisible();
  await captureScreen(page, 'insights/staffing');

  await page.getByRole('button', {name: 'Back', exact: true}).click();
  await page.getByRole('button', {name: /^Agents/}).click();
  await expect(page.getByRole('button', {name: 'Highest first'})).toBeVisible();
  await captureScreen(page, 'insights/agents');

  await page.getByRole('button', {name: 'Back', exact: true}).click();
  await page.getByRole('button', {name: /^Service level,/}).click();
  await page.getByRole('button', {name: 'See calls outside the target'}).click();
  await expect(page.getByText(/Waited/).first()).toBeVisible();
  await captureScreen(page, 'insights/calls');
});

test("an agent's own figures", async ({config, openPhone}) => {
  await ensureSeedData(config);
  const phone = await openPhone({email: 'maya@northwind.example'});
  await expect(phone.page.getByRole('button', {name: /\d Calls today/})).toBeVisible();
  await captureScreen(phone.page, 'insights/home-figures');
  await phone.openTab('Insights');
  await expect(phone.page.getByText('Answered calls ÷ offered calls')).toBeVisible();
  await captureScreen(phone.page, 'insights/agent');
});

test('without data', async ({workspace, openPhone}) => {
  const phone = await openPhone(await workspace.addMember({role: 'supervisor'}));
  const {page} = phone;
  await phone.openTab('Insights');
  await expect(page.getByText('No calls in this period')).toBeVisible();
  await captureScreen(page, 'insights/empty');

  await phone.setAirplaneMode(true);
  await expect(page.getByRole('heading', {name: 'Can’t reach Dialtide'})).toBeVisible();
  await captureScreen(page, 'insights/offline');
});

test('load states', async ({workspace, openPhone}) => {
  const phone = await openPhone(await workspace.addMember({role: 'supervisor'}));
  const {workspaceId} = workspace;
  await captureLoadStates(phone, [
    {name: 'insights/report', queries: ['kpiRollups'], openScreen: () => phone.openTab('Insights')},
    {
      name: 'insights/staffing',
      queries: ['kpiRollups'],
      openScreen: () => openRoute(phone, workspaceId, {name: 'Staffing'}),
    },
    {
      name: 'insights/agents',
      queries: ['kpiRollups'],
      openScreen: () =>
        openRoute(phone, workspaceId, {name: 'KpiComparison', params: {dimension: 'agent'}}),
    },
  ]);
});
