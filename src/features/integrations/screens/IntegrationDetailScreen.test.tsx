import {fireEvent, screen} from '@testing-library/react-native';

import {buildIntegration} from '@dev/builders/integrations';
import {applyChange, renderScreen} from '@dev/testing/app';
import type {Integration} from '@domain';

import {IntegrationDetailScreen} from './IntegrationDetailScreen';

function renderDetail(overrides: Partial<Integration> = {}) {
  return renderScreen(IntegrationDetailScreen, {
    member: {role: 'admin'},
    params: {system: 'zendesk'},
    documents: {integrations: [buildIntegration({system: 'zendesk', ...overrides})]},
  });
}

it('turns call logging off without changing contact sync', async () => {
  const {backend} = await renderDetail();

  await applyChange(() =>
    fireEvent(screen.getByRole('switch', {name: 'Log calls'}), 'valueChange', false),
  );

  expect(backend.getCommandInputs('updateIntegration')).toEqual([
    {system: 'zendesk', syncsContacts: true, logsCalls: false},
  ]);
});

it('offers a connection test after a timeout', async () => {
  const {user, backend} = await renderDetail({
    error: {code: 'crmTimeout', operation: 'lookup', occurredAt: 0, retryAt: 0},
  });

  await user.press(screen.getByRole('button', {name: 'Retry'}));

  expect(backend.getCommandInputs('testIntegration')).toEqual([{system: 'zendesk'}]);
});

it('offers to connect again after another admin has disconnected', async () => {
  await renderDetail({state: 'disconnected'});

  expect(screen.getByText('Zendesk is disconnected')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Connect'})).toBeOnTheScreen();
});
