import {expect} from '@playwright/test';

import type {CarrierControlClient} from '@dev/carrier/CarrierControlClient';
import type {Login} from '@dev/stack/CommandClient';
import type {StackWorkspace} from '@dev/stack/StackWorkspace';
import {getAgentLeg} from '@domain';

import {addSupportQueue, answerCall, chooseStatus} from './agentSteps';
import type {Phone} from './Phone';

interface CallFixtures {
  workspace: StackWorkspace;
  carrier: CarrierControlClient;
  openPhone(login: Login): Promise<Phone>;
}

export function addSupervisor(workspace: StackWorkspace) {
  return workspace.addMember({name: 'Sofia Marchetti', role: 'supervisor'});
}

export async function openCallsSegment(phone: Phone, name: 'Live' | 'History'): Promise<void> {
  await phone.openTab('Calls');
  await phone.page.getByRole('tab', {name}).click();
}

/** Has Maya Okafor answer Lena Weber, and resolves once the carrier transcribes both of them. */
export async function startTranscribedCall({workspace, carrier, openPhone}: CallFixtures) {
  const {agent, businessPhone} = await addSupportQueue(workspace);
  const contact = await workspace.addContact();
  const agentPhone = await openPhone(agent);
  await chooseStatus(agentPhone, 'Available');
  const customerLegId = await carrier.placeCall({from: contact.phone, to: businessPhone});
  await answerCall(agentPhone);

  const agentLegId = getAgentLeg((await workspace.getDocument('calls', customerLegId))!)!.id;
  for (const legId of [agentLegId, customerLegId]) {
    await expect
      .poll(() => carrier.listCommands({name: 'setTranscription', legId}))
      .not.toEqual([]);
  }
  return {agentPhone, agentLegId, customerLegId};
}
