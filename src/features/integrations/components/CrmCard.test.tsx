import {screen} from '@testing-library/react-native';

import {buildCrmLookup, buildIntegration} from '@dev/builders/integrations';
import {advanceTime, applyChange, renderScreen} from '@dev/testing/app';
import type {CrmLookup} from '@domain';

import {CrmCard} from './CrmCard';

const {phone} = buildCrmLookup();

function CustomerCard() {
  return <CrmCard phone={phone} contactName="Lena Weber" />;
}

function renderCard(crmLookups: CrmLookup[], integrations = [buildIntegration()]) {
  return renderScreen(CustomerCard, {documents: {integrations, crmLookups}});
}

it('shows the company, the newest deal and the newest note', async () => {
  await renderCard([buildCrmLookup()]);

  expect(screen.getByText('Weber Logistik GmbH')).toBeOnTheScreen();
  expect(screen.getByText('€18,400')).toBeOnTheScreen();
  expect(screen.getByText(/Wants annual pricing/)).toBeOnTheScreen();
});

it('opens the record in the CRM', async () => {
  const {user, services} = await renderCard([buildCrmLookup()]);

  await user.press(screen.getByText('Weber Logistik GmbH'));
  await user.press(await screen.findByRole('button', {name: 'Open in HubSpot'}));

  expect(services.device.openedUrls).toEqual(['https://crm.example/contacts/1']);
});

it('requests no lookup without an integration', async () => {
  const {backend} = await renderCard([], [buildIntegration({state: 'disconnected'})]);

  expect(backend.getCommandInputs('lookUpCrmRecords')).toEqual([]);
});

it('requests the lookup again on Retry', async () => {
  const {user, backend} = await renderCard([buildCrmLookup({state: 'unavailable'})]);

  await user.press(await screen.findByRole('button', {name: 'Retry'}));

  expect(backend.getCommandInputs('lookUpCrmRecords')).toEqual([{phone}, {phone}]);
});

it('reports a lookup that stays pending as unavailable', async () => {
  await renderCard([buildCrmLookup({state: 'pending'})]);
  expect(screen.getByText('Searching HubSpot…')).toBeOnTheScreen();

  await advanceTime(30_000);

  expect(screen.getByText('CRM unavailable')).toBeOnTheScreen();
});

it('hides the record of an account that has been replaced', async () => {
  const {backend} = await renderCard([buildCrmLookup()]);

  await applyChange(() =>
    backend.updateDocument('integrations', 'hubspot', {connectionId: 'other'}),
  );

  expect(screen.queryByText('Weber Logistik GmbH')).not.toBeOnTheScreen();
});
