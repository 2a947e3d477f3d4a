import {
  captureLoadStates,
  captureScreen,
  ensureSeedData,
  expect,
  test,
  type Phone,
} from '../support';
import {pressButton} from '../support/adminSteps';
import {addCustomer, submitText} from '../support/messagingSteps';

const LONG_NAME = 'Maximiliane Featherstonehaugh-Cholmondel';

test('seeded inbox', async ({config, openPhone}) => {
  await ensureSeedData(config);
  const phone = await openPhone({email: 'sofia@northwind.example'});
  const {page} = phone;
  await phone.openTab('Messages');
  await expect(page.getByRole('button', {name: 'Daniel Kim'})).toBeVisible();
  await captureScreen(page, 'messages/inbox');

  await page.getByRole('button', {name: 'Search', exact: true}).click();
  await page.getByRole('searchbox').fill('xyz');
  await expect(page.getByText('No matches')).toBeVisible();
  await captureScreen(page, 'messages/inbox-no-results');

  await page.getByRole('searchbox').fill('daniel');
  await expect(page.getByRole('button', {name: 'Daniel Kim'})).toBeVisible();
  await captureScreen(page, 'messages/inbox-search');

  await page.getByRole('button', {name: 'Daniel Kim'}).click();
  await page.getByLabel('Write a text').fill('Speak at 10:30!');
  await expect(page.getByText('Has my replacement shipped yet?')).toBeVisible();
  await captureScreen(page, 'messages/thread');

  await page.getByRole('button', {name: /^From/}).click();
  await captureScreen(page, 'messages/sender-sheet');
});

test('new thread', async ({workspace, openPhone, carrier}) => {
  const phone = await openPhone(await workspace.addMember({role: 'admin'}));
  const {page} = phone;
  const customer = await addCustomer(workspace, LONG_NAME);
  await phone.openTab('Messages');
  await expect(page.getByRole('heading', {name: 'Buy a number first'})).toBeVisible();
  await captureScreen(page, 'messages/inbox-no-number');

  await workspace.addNumber();
  await expect(page.getByText('No texts yet')).toBeVisible();
  await captureScreen(page, 'messages/inbox-empty');

  await page.getByRole('button', {name: 'New message'}).click();
  await expect(page.getByRole('button', {name: LONG_NAME})).toBeVisible();
  await captureScreen(page, 'messages/contact-picker');

  await page.getByRole('button', {name: LONG_NAME}).click();
  await expect(page.getByText('Start the conversation')).toBeVisible();
  await captureScreen(page, 'messages/thread-empty');

  await carrier.setNumberBehavior(customer.phone, {smsOutcome: 'unreachable'});
  await submitText(page, 'Can I call at 10:30?');
  await expect(page.getByText('Phone unreachable')).toBeVisible();
  await page
    .getByLabel('Write a text')
    .fill('Sorry we missed you. We’re open until six, so call whenever it suits you today.');
  await captureScreen(page, 'messages/thread-failed');

  await phone.setAirplaneMode(true);
  await submitText(page, 'Sorry we missed you.');
  await captureScreen(page, 'messages/thread-offline');

  await page.getByRole('button', {name: 'More'}).click();
  await captureScreen(page, 'messages/thread-menu');
});

test('opt-out', async ({workspace, openPhone, carrier}) => {
  const {e164} = await workspace.addNumber();
  const customer = await addCustomer(workspace, LONG_NAME);
  await carrier.sendMessage({from: customer.phone, to: e164, body: 'Please stop texting me'});
  const limits = {seatCount: 5, numberCount: 5, dailyCallCount: 1, dailyMessageCount: 0};
  await workspace.updateDocument('plan', 'current', {limits});
  const phone = await openPhone(await workspace.addMember());
  const {page} = phone;
  await phone.openTab('Messages');
  await page.getByRole('radio', {name: 'Possible opt-outs'}).click();
  await captureScreen(page, 'messages/inbox-review');

  await page.getByRole('button', {name: LONG_NAME}).click();
  await submitText(page, 'Sorry about that.');
  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
  await captureScreen(page, 'messages/thread-possible-opt-out');

  await page.getByRole('button', {name: 'Edit'}).click();
  await page.getByRole('button', {name: 'Opt them out'}).click();
  await page.getByRole('button', {name: 'Stop texts'}).click();
  await expect(page.getByText('Opted out of texts')).toBeVisible();
  await captureScreen(page, 'messages/thread-opted-out');
});

test('load states', async ({workspace, openPhone}) => {
  test.slow();
  await workspace.addNumber();
  await addCustomer(workspace, 'Ana Ruiz');

  async function openPicker(phone: Phone) {
    await phone.openTab('Messages');
    await pressButton(phone.page, 'New message');
  }

  await captureLoadStates(await openPhone(await workspace.addMember()), [
    {
      name: 'messages/inbox',
      queries: ['messageThreads'],
      openScreen: phone => phone.openTab('Messages'),
    },
    {name: 'messages/contact-picker', queries: ['contacts'], openScreen: openPicker},
    {
      name: 'messages/thread',
      queries: ['messages'],
      async openScreen(phone) {
        await openPicker(phone);
        await pressButton(phone.page, /^Ana Ruiz/);
      },
    },
  ]);
});
