import {expect, type Page} from '@playwright/test';

import type {StackWorkspace} from '@dev/stack/StackWorkspace';

import type {Phone} from './Phone';

export function addAdmin(workspace: StackWorkspace) {
  return workspace.addMember({name: 'Alex Morgan', role: 'admin'});
}

/** A string must be the whole accessible name. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', {name, exact: true}).click();
}

export function chooseRadio(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('radio', {name, exact: true}).click();
}

/** Presses a button that closes its sheet, and resolves once the sheet has gone. */
export async function submitSheet(page: Page, name = 'Done'): Promise<void> {
  await pressButton(page, name);
  await expect(page.getByRole('button', {name, exact: true})).toBeHidden();
}

export async function openSettingsRow(phone: Phone, name: string): Promise<void> {
  await phone.openTab('Settings');
  await pressButton(phone.page, name);
}
