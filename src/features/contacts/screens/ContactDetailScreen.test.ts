import {screen} from '@testing-library/react-native';

import {buildCall} from '@dev/builders/calls';
import {buildContact} from '@dev/builders/contacts';
import {renderScreen} from '@dev/testing/app';
import type {Role} from '@domain';
import {callFeature} from '@features/call';

import {ContactDetailScreen} from './ContactDetailScreen';

function renderContact(role: Role) {
  const contact = buildContact();
  const customerPhone = contact.phone;
  return renderScreen(ContactDetailScreen, {
    params: {contactId: contact.id},
    features: [callFeature],
    member: {id: 'maya', role},
    documents: {
      contacts: [contact],
      phoneConsents: {[customerPhone]: {optOutSms: true, optOutSource: 'customer'}},
      calls: [
        buildCall({id: 'own', customerPhone, agentName: 'Maya Okafor', participantIds: ['maya']}),
        buildCall({id: 'other', customerPhone, agentName: 'Tom Hale', participantIds: ['tom']}),
      ],
    },
  });
}

it('lists only their own calls for an agent', async () => {
  await renderContact('agent');

  expect(await screen.findByText('Maya Okafor')).toBeOnTheScreen();
  expect(screen.queryByText('Tom Hale')).toBeNull();
});

it("lists other agents' calls for a supervisor", async () => {
  await renderContact('supervisor');

  expect(await screen.findByText('Tom Hale')).toBeOnTheScreen();
});

it("has no switch for a customer's own opt-out", async () => {
  await renderContact('admin');

  expect(await screen.findByText(/by texting START/)).toBeOnTheScreen();
  expect(screen.queryByRole('switch', {name: 'Opted out of texts'})).toBeNull();
});

it('opens the message thread of the contact’s number', async () => {
  const {user, openedRoutes} = await renderContact('agent');

  await user.press(screen.getByRole('button', {name: 'Text'}));

  expect(openedRoutes).toEqual([{name: 'MessageThread', params: {phone: '+491713920012'}}]);
});

it('opens a call from its row', async () => {
  const {user, openedRoutes} = await renderContact('supervisor');

  await user.press(await screen.findByRole('button', {name: /Tom Hale/}));

  expect(openedRoutes).toEqual([{name: 'CallDetail', params: {callId: 'other'}}]);
});
