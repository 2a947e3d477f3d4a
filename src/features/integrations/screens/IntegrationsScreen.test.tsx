import {screen} from '@testing-library/react-native';

import {buildIntegration} from '@dev/builders/integrations';
import {renderScreen} from '@dev/testing/app';

import {IntegrationsScreen} from './IntegrationsScreen';

function renderCatalog() {
  return renderScreen(IntegrationsScreen, {
    member: {role: 'admin'},
    documents: {integrations: [buildIntegration()]},
  });
}

it('opens the connect form of a system that the search finds', async () => {
  const {user, openedRoutes} = await renderCatalog();

  await user.paste(screen.getByPlaceholderText(/Search \d+ systems/), 'woo');
  await user.press(screen.getByRole('button', {name: /WooCommerce/}));

  expect(openedRoutes).toMatchObject([
    {name: 'ConnectIntegration', params: {system: 'wooCommerce'}},
  ]);
});

it('opens the status of a connected system', async () => {
  const {user, openedRoutes} = await renderCatalog();

  await user.press(screen.getByRole('button', {name: /HubSpot/}));

  expect(openedRoutes).toMatchObject([{name: 'IntegrationDetail', params: {system: 'hubspot'}}]);
});
