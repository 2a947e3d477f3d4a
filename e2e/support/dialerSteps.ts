import {expect} from '@playwright/test';

import {buildContact} from '@dev/builders/contacts';
import {storeContacts} from '@dev/builders/storeContacts';
import type {CarrierControlClient} from '@dev/carrier/CarrierControlClient';
import type {DialOutcome} from '@dev/carrier/control/types';
import type {StackWorkspace} from '@dev/stack/StackWorkspace';
import type {Contact} from '@domain';

import {chooseRadio, pressButton} from './adminSteps';
import {endCall} from './agentSteps';
import type {Phone} from './Phone';
import {findTimezone} from './timezones';

/** Adds callable contacts with the tag "lead", and returns their numbers. */
export async function addLeads<const Names extends string[]>(
  workspace: StackWorkspace,
  names: Names,
  overrides: Partial<Contact> = {},
) {
  const contacts = await Promise.all(
    names.map(async (name, index) => {
      const [firstName, lastName] = name.split(' ');
      return buildContact({
        id: `lead-${index}`,
        workspaceId: workspace.workspaceId,
        firstName,
        lastName,
        phone: await workspace.reserveCustomerNumber(),
        tags: ['lead'],
        timezone: findTimezone({isCallable: true}),
        ...overrides,
      });
    }),
  );
  await storeContacts(workspace, contacts);
  return contacts.map(({phone}) => phone) as {[Index in keyof Names]: string};
}

export async function openDialer(phone: Phone): Promise<void> {
  await phone.openTab('Calls');
  await phone.page.getByRole('tab', {name: 'Dialer'}).click();
}

export async function startDialing(phone: Phone): Promise<void> {
  await openDialer(phone);
  await pressButton(phone.page, /connected/);
  await pressButton(phone.page, 'Start dialing');
}

/** Waits until the number rings, resolves its call and returns the id of its leg. */
export async function resolveDial(carrier: CarrierControlClient, to: string, outcome: DialOutcome) {
  const listLegs = () => carrier.listLegs({to, isActive: true});
  await expect.poll(listLegs).toHaveLength(1);
  const {legId} = (await listLegs())[0]!;
  await carrier.resolveDial(legId, outcome);
  return legId;
}

export async function completeCall(phone: Phone, disposition: string): Promise<void> {
  await endCall(phone);
  await chooseRadio(phone.page, disposition);
  await pressButton(phone.page, /^Save/);
}
