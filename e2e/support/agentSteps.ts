import {expect} from '@playwright/test';

import type {StackWorkspace} from '@dev/stack/StackWorkspace';

import type {Phone} from './Phone';

/** Adds the agent Maya Okafor, her Support queue and a number that rings it. */
export async function addSupportQueue(workspace: StackWorkspace) {
  const agent = await workspace.addMember({name: 'Maya Okafor'});
  const queue = await workspace.addQueue({memberIds: [agent.id]});
  const {e164} = await workspace.addNumber({assignedTo: {type: 'queue', id: queue.id}});
  return {agent, businessPhone: e164};
}

export async function submitSignIn({page}: Phone, email: string, password: string): Promise<void> {
  await page.getByLabel('Work email').fill(email);
  await page.getByLabel('Password', {exact: true}).fill(password);
  await page.getByRole('button', {name: 'Sign in', exact: true}).click();
}

export async function chooseStatus({page}: Phone, name: string): Promise<void> {
  await page.getByRole('radio', {name}).click();
  await expect(page.getByRole('radio', {name, includeHidden: true})).toBeChecked();
}

/** Resolves once the audio has connected and the server has confirmed it. */
export async function answerCall(phone: Phone): Promise<void> {
  await phone.page.getByRole('button', {name: 'Answer', exact: true}).click();
  await expect.poll(async () => (await phone.getDeviceState()).voiceState).toBe('connected');
  await expect(phone.page.getByRole('button', {name: 'End call'})).toBeVisible();
  await expect(phone.page.getByText(/Connecting…/).filter({visible: true})).toHaveCount(0);
}

export async function endCall({page}: Phone): Promise<void> {
  await page.getByRole('button', {name: 'End call'}).click();
  await expect(page.getByRole('heading', {name: 'Wrap-up'})).toBeVisible();
}
