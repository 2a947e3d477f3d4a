import {expect, test} from '../support';
import {addCustomer, submitText} from '../support/messagingSteps';

test('an agent reads a message and answers it', async ({workspace, openPhone, carrier}) => {
  const agent = await workspace.addMember();
  const {e164} = await workspace.addNumber();
  const ana = await addCustomer(workspace, 'Ana Ruiz');
  const {page} = await openPhone(agent);

  await carrier.sendMessage({from: ana.phone, to: e164, body: 'Can I move to the annual plan?'});
  await page.getByRole('tab', {name: 'Messages, 1 unread'}).click();
  await page.getByRole('button', {name: 'Ana Ruiz'}).click();
  await submitText(page, 'Of course.');

  await expect(page.getByText(/You · .* · Delivered/)).toBeVisible();
  await page.getByRole('button', {name: 'Back'}).click();
  await expect(page.getByRole('button', {name: /Ana Ruiz.*You: Of course/})).toBeVisible();
  await expect(page.getByRole('tab', {name: 'Messages', exact: true})).toBeVisible();
});

test('messages written offline survive a restart and go out once, in order', async ({
  workspace,
  openPhone,
  carrier,
}) => {
  const agent = await workspace.addMember();
  await workspace.addNumber();
  const ana = await addCustomer(workspace, 'Ana Ruiz');
  const phone = await openPhone(agent);
  const {page} = phone;
  await phone.openTab('Messages');
  await page.getByRole('button', {name: 'New message'}).click();
  await page.getByRole('button', {name: 'Ana Ruiz'}).click();
  await expect(page.getByText('Start the conversation')).toBeVisible();

  await phone.setAirplaneMode(true);
  await submitText(page, 'First');
  await submitText(page, 'Second');
  await phone.restart();
  await phone.openTab('Messages');
  await page.getByRole('button', {name: 'Waiting to send · Second'}).click();
  await phone.setAirplaneMode(false);

  await expect(page.getByText(/You · .* · Delivered/)).toHaveCount(2);
  const messages = await carrier.listMessages({phone: ana.phone});
  expect(messages.map(({body}) => body)).toEqual(['First', 'Second']);
});
