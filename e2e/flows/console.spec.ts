import {ensureSeedData, expect, test} from '../support';

test.use({viewport: {width: 1440, height: 900}});

// No other flow may sign in as tom@northwind.example, because one device takes a user's calls.
test('one person plays the customer and the agent in the dev console', async ({page, config}) => {
  await ensureSeedData(config);
  await page.goto(config.urls.console);
  const phone = page.getByRole('region', {name: 'Phone 1'});
  const app = phone.frameLocator('iframe');
  const customer = page.getByRole('region', {name: 'Customer'});
  const liveCalls = page.getByRole('region', {name: 'Live calls'});

  await phone.getByLabel('Sign in as').selectOption('tom@northwind.example');
  await app.getByRole('radio', {name: 'Available'}).click();
  await expect(phone.getByLabel('Sign in as')).toHaveValue('tom@northwind.example');

  await customer.getByLabel('Number to call').selectOption('+442079460100');
  await customer.getByRole('button', {name: 'Call'}).click();
  await expect(customer.getByRole('log')).toContainText('For sales press 1');
  await customer.getByRole('button', {name: '1'}).click();

  await phone.getByRole('button', {name: 'Notifications 1'}).click();
  await phone.getByRole('button', {name: 'Answer'}).click();
  await expect(liveCalls).toContainText('Tom Hale hears Lena Weber');

  await liveCalls.getByRole('radio', {name: 'Agent'}).check();
  await liveCalls.getByLabel('Say something as Tom Hale').fill('How can I help?');
  await liveCalls.getByRole('button', {name: 'Speak'}).click();
  await expect(customer.getByRole('log')).toContainText('How can I help?');

  await customer.getByRole('button', {name: 'Hang up'}).click();
  await expect(app.getByRole('button', {name: 'Save and take next call'})).toBeVisible();
});
