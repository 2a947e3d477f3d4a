import {expect, type Page} from '@playwright/test';

import {buildCampaignTime} from '@dev/builders/campaigns';
import type {StackWorkspace} from '@dev/stack/StackWorkspace';
import {MINUTES_PER_DAY, type Contact, type EpochMs} from '@domain';

import type {Phone} from './Phone';

/** Lets a campaign finish at whatever hour the test runs. */
export const ALL_DAY_SEND_WINDOW = {startMinute: 0, endMinute: MINUTES_PER_DAY};

/** Adds a contact with a number that no other test uses. */
export async function addCustomer(
  workspace: StackWorkspace,
  name: string,
  overrides: Partial<Contact> = {},
): Promise<Contact> {
  const [firstName, ...otherNames] = name.split(' ');
  const phone = await workspace.reserveCustomerNumber();
  const names = {firstName, lastName: otherNames.join(' ')};
  return workspace.addContact({id: phone.slice(1), phone, ...names, ...overrides});
}

export async function openCampaigns(phone: Phone): Promise<void> {
  await phone.openTab('Messages');
  await phone.page.getByRole('tab', {name: 'Campaigns'}).click();
}

/** Picks a London time in the campaign editor. */
export async function pickCampaignTime(page: Page, scheduledAt: EpochMs): Promise<void> {
  const [date, time] = buildCampaignTime(scheduledAt).localTime.split('T');
  await page.getByRole('button', {name: 'London time'}).click();
  await page.getByRole('button', {name: /^Date and time/}).click();
  await page.getByLabel('Pick a date').fill(date!);
  await page.getByRole('button', {name: 'Done', exact: true}).click();
  await page.getByLabel('Pick a time').fill(time!);
  await page.getByRole('button', {name: 'Done', exact: true}).click();
  await page.getByRole('button', {name: 'Continue'}).click();
  await page.getByRole('heading', {name: 'When to send'}).waitFor({state: 'hidden'});
}

export async function submitText(page: Page, body: string): Promise<void> {
  await page.getByLabel('Write a text').fill(body);
  await page.getByRole('button', {name: 'Send', exact: true}).click();
  await expect(page.getByLabel('Write a text')).toHaveValue('');
}
