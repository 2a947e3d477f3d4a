import {captureScreen, expect, test} from '../support';
import {addSupportQueue, answerCall, chooseStatus} from '../support/agentSteps';

test('transfer sheet', async ({workspace, openPhone, carrier}) => {
  test.slow();
  const {agent, businessPhone} = await addSupportQueue(workspace);
  const tom = await workspace.addMember({name: 'Tom Hale', status: 'available'});
  await workspace.addUser({id: 'ben', name: 'Ben Carter', status: 'busy', activity: 'onCall'});
  await workspace.addUser({
    id: 'max',
    name: 'Maximiliana Featherstonehaugh-Wolkenberg',
    status: 'away',
  });
  await workspace.addQueue({id: 'billing', name: 'Billing', memberIds: [tom.id, 'ben']});
  const phone = await openPhone(agent);
  const {page} = phone;
  await chooseStatus(phone, 'Available');
  await carrier.placeCall({from: await workspace.reserveCustomerNumber(), to: businessPhone});
  await answerCall(phone);

  await page.getByRole('button', {name: 'Transfer'}).click();
  await page.getByRole('tab', {name: 'Queues'}).click();
  await captureScreen(page, 'transfer/queues');

  await page.getByRole('tab', {name: 'Teammates'}).click();
  await page.getByRole('radio', {name: /Tom Hale/}).click();
  await captureScreen(page, 'transfer/users');

  for (const name of ['Ana', 'Ines', 'Jun', 'Kofi', 'Noor', 'Sven']) {
    await workspace.addUser({id: name, name});
  }
  // Tom has no heartbeat, so the server refuses.
  await page.getByRole('button', {name: 'Transfer to Tom Hale'}).click();
  await expect(page.getByText('That teammate can’t take a call')).toBeVisible();
  await captureScreen(page, 'transfer/refused');
});
