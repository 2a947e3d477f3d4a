import {expect, test} from '../support';
import {addSupportQueue, chooseStatus} from '../support/agentSteps';
import {getNoonTimezone} from '../support/timezones';

const timezone = getNoonTimezone();
test.use({workspaceOptions: {workspace: {timezone}}});

test('a supervisor opens 3 abandoned callers and calls one back', async ({
  workspace,
  openPhone,
  carrier,
}) => {
  const {businessPhone} = await addSupportQueue(workspace);
  const supervisor = await workspace.addMember({name: 'Sofia Marchetti', role: 'supervisor'});
  const {page} = await openPhone(supervisor);
  const callers = [];
  for (const firstName of ['Ana', 'Jonas', 'Priya']) {
    const phone = await workspace.reserveCustomerNumber();
    await workspace.addContact({id: firstName, firstName, phone, timezone});
    callers.push({phone, legId: await carrier.placeCall({from: phone, to: businessPhone})});
  }
  await expect(page.getByRole('button', {name: '3 Waiting', exact: true})).toBeVisible();

  await Promise.all(callers.map(({legId}) => carrier.hangUp(legId)));
  await page.getByRole('button', {name: 'Abandoned, 3'}).click();
  await expect(page.getByRole('button', {name: /^Call back (Ana|Jonas|Priya)/})).toHaveCount(3);
  await page.getByRole('button', {name: 'Call back Ana'}).click();

  const {phone: to} = callers[0]!;
  await expect.poll(() => carrier.listLegs({from: businessPhone, to})).toHaveLength(1);
});

test('an admin relieves a queue that is over its target in two taps', async ({
  workspace,
  openPhone,
  carrier,
}) => {
  const queue = await workspace.addQueue({serviceLevelSeconds: 1});
  const {e164} = await workspace.addNumber({assignedTo: {type: 'queue', id: queue.id}});
  const agentPhone = await openPhone(await workspace.addMember({name: 'Maya Okafor'}));
  const phone = await openPhone(await workspace.addMember({name: 'Alex Morgan', role: 'admin'}));
  const banner = phone.page.getByText('Support is over its target wait');
  await chooseStatus(agentPhone, 'Available');

  await carrier.placeCall({from: await workspace.reserveCustomerNumber(), to: e164});
  await expect(banner).toBeVisible();
  await expect
    .poll(async () => (await phone.getDeviceState()).notifications)
    .toMatchObject([{title: 'Support is over its target wait'}]);

  await phone.page.getByRole('button', {name: 'Add agent'}).click();
  await phone.page.getByRole('radio', {name: 'Maya Okafor'}).click();
  await agentPhone.page.getByRole('button', {name: 'Answer', exact: true}).click();

  await expect(phone.page.getByRole('button', {name: '1 On calls'})).toBeVisible();
  await expect(banner).toBeHidden();
});
