import {screen} from '@testing-library/react-native';

import {renderScreen} from '@dev/testing/app';

import {ConnectIntegrationScreen} from './ConnectIntegrationScreen';

function renderForm(params: object) {
  return renderScreen(ConnectIntegrationScreen, {member: {role: 'admin'}, params});
}

it('uses the vendor’s name for a field and says where to find it', async () => {
  await renderForm({system: 'bigCommerce'});

  expect(screen.getByLabelText('Store hash')).toBeOnTheScreen();
  expect(screen.getByText(/Store-level API accounts/)).toBeOnTheScreen();
});

it('keeps the input when the credentials are refused', async () => {
  const {user, backend} = await renderForm({system: 'chargebee', location: {subdomain: 'acme'}});
  backend.failCommand('connectIntegration', 'crmAuthFailed');

  await user.paste(screen.getByLabelText('API key'), 'key');
  await user.press(screen.getByRole('button', {name: 'Connect'}));

  expect(await screen.findByText(/credentials were refused/)).toBeOnTheScreen();
  expect(screen.getByLabelText('API key')).toHaveDisplayValue('key');
});

it('refuses an HTTP address beside its field', async () => {
  const {user} = await renderForm({system: 'espoCrm'});

  await user.paste(screen.getByLabelText('Address'), 'http://crm.example');
  await user.press(screen.getByRole('button', {name: 'Connect'}));

  expect(
    await screen.findByText('Enter a public address that starts with https://.'),
  ).toBeOnTheScreen();
});

it('is locked on a plan without integrations', async () => {
  await renderScreen(ConnectIntegrationScreen, {
    member: {role: 'admin'},
    plan: {features: []},
    params: {system: 'hubspot'},
  });

  expect(screen.getByText(/Your plan doesn’t include this/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Connect'})).not.toBeOnTheScreen();
});
