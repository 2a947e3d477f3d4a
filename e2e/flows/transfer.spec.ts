import {AUDIBLE_DBFS, expect, test} from '../support';
import {addSupportQueue, answerCall, chooseStatus} from '../support/agentSteps';

test('an agent transfers a call to another agent', async ({workspace, openPhone, carrier}) => {
  test.slow();
  const {agent, businessPhone} = await addSupportQueue(workspace);
  const mayaPhone = await openPhone(agent);
  const tomPhone = await openPhone(await workspace.addMember({name: 'Tom Hale'}));
  const {page} = mayaPhone;
  await chooseStatus(mayaPhone, 'Available');
  await expect(page.getByText('You’re next in line for Support.')).toBeVisible();
  const from = await workspace.reserveCustomerNumber();
  const legId = await carrier.placeCall({from, to: businessPhone});
  await answerCall(mayaPhone);

  await page.getByRole('button', {name: 'Transfer'}).click();
  await expect(page.getByRole('radio', {name: /Tom Hale.*Offline/})).toBeDisabled();
  await chooseStatus(tomPhone, 'Available');
  await page.getByRole('radio', {name: /Tom Hale.*Available/}).click();
  await page.getByRole('button', {name: 'Transfer to Tom Hale'}).click();
  await answerCall(tomPhone);

  await expect(page.getByRole('heading', {name: 'Wrap-up'})).toBeVisible();
  await carrier.playTone(legId, 1300);
  await expect.poll(() => tomPhone.measureTone(1300)).toBeGreaterThan(AUDIBLE_DBFS);
});
