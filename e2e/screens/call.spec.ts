import {buildIvrMenu, buildIvrVersion} from '@dev/builders/calls';
import {DAY_MS} from '@domain';

import {captureScreen, expect, test} from '../support';
import {addSupportQueue, answerCall, chooseStatus, endCall} from '../support/agentSteps';

const CUSTOMER_PHONE = '+493023125101';

function buildLastCall() {
  return {
    callId: 'earlier-call',
    at: Date.now() - DAY_MS,
    agentId: 'tom',
    agentName: 'Tom Hale',
    queueName: 'Support',
    durationSeconds: 372,
    disposition: null,
  };
}

test('incoming call', async ({workspace, openPhone, carrier}) => {
  const {agent} = await addSupportQueue(workspace);
  const menu = buildIvrMenu();
  const version = buildIvrVersion(menu);
  await workspace.setDocument('ivrMenus', menu.id, menu);
  await workspace.setDocument('ivrVersions', version.id, version);
  const {e164} = await workspace.addNumber({id: 'menu', assignedTo: {type: 'ivr', id: menu.id}});
  await workspace.addContact({phone: CUSTOMER_PHONE, lastCall: buildLastCall()});
  const phone = await openPhone(agent);
  await chooseStatus(phone, 'Available');
  await carrier.placeCall({from: CUSTOMER_PHONE, to: e164, digits: '1'});
  await expect(phone.page.getByText('Main menu › 1 Support')).toBeVisible();
  await captureScreen(phone.page, 'call/incoming');
});

test('direct call from a contact with a long name', async ({workspace, openPhone, carrier}) => {
  const agent = await workspace.addMember();
  const {e164} = await workspace.addNumber({assignedTo: {type: 'user', id: agent.id}});
  const lastName = 'von Hohenzollern-Sigmaringen';
  await workspace.addContact({phone: CUSTOMER_PHONE, firstName: 'Maximiliane', lastName});
  const phone = await openPhone(agent);
  await chooseStatus(phone, 'Available');
  // A direct call goes to voicemail until the server has applied requestedStatus.
  await expect.poll(() => workspace.listDocuments('users')).toMatchObject([{status: 'available'}]);
  await carrier.placeCall({from: CUSTOMER_PHONE, to: e164});
  await expect(phone.page.getByRole('heading', {name: lastName})).toBeVisible();
  await captureScreen(phone.page, 'call/incoming-direct');
});

test('in call', async ({workspace, openPhone, carrier}) => {
  const {agent, businessPhone} = await addSupportQueue(workspace);
  await workspace.addContact({phone: CUSTOMER_PHONE, lastCall: buildLastCall()});
  const phone = await openPhone(agent);
  const {page} = phone;
  await chooseStatus(phone, 'Available');
  await carrier.placeCall({from: CUSTOMER_PHONE, to: businessPhone});
  await answerCall(phone);
  await page.getByRole('switch', {name: 'Mute'}).click();
  await expect(page.getByText('Recording', {exact: true})).toBeVisible();
  await captureScreen(page, 'call/in-call');

  await page.getByRole('button', {name: 'Keypad'}).click();
  await page.getByRole('button', {name: '4', exact: true}).click();
  await page.getByRole('button', {name: '#', exact: true}).click();
  await captureScreen(page, 'call/keypad');
  await page.getByRole('button', {name: 'Close'}).click();

  await page.getByRole('button', {name: 'Note'}).click();
  await page.getByRole('textbox', {name: 'Note'}).fill('Wants annual pricing for 40 seats.');
  await captureScreen(page, 'call/note');
  await page.getByRole('button', {name: 'Done'}).click();

  await page.getByRole('button', {name: 'Pause recording'}).click();
  await page.getByRole('switch', {name: 'Hold'}).click();
  await expect(page.getByText('On hold')).toBeVisible();
  await captureScreen(page, 'call/hold');

  await page.getByRole('button', {name: 'Minimize'}).click();
  await captureScreen(page, 'call/minimized');

  await page.getByRole('button', {name: 'On a call with Lena Weber'}).click();
  await phone.setAirplaneMode(true);
  await expect(page.getByText('Reconnecting audio')).toBeVisible();
  await captureScreen(page, 'call/reconnecting');
});

test('wrap-up', async ({workspace, openPhone, carrier, timers}) => {
  const {agent, businessPhone} = await addSupportQueue(workspace);
  await workspace.addContact({phone: CUSTOMER_PHONE, timezone: 'Europe/Berlin'});
  const phone = await openPhone(agent, {timezoneId: 'Europe/London'});
  const {page} = phone;
  await chooseStatus(phone, 'Available');
  await carrier.placeCall({from: CUSTOMER_PHONE, to: businessPhone});
  await answerCall(phone);
  await endCall(phone);
  await page.getByRole('button', {name: 'Save and take next call'}).click();
  await captureScreen(page, 'call/wrap-up-invalid');
  await captureScreen(page, 'call/wrap-up-dispositions', {
    openMenu: () => page.getByLabel(/^Outcome,/).click(),
    closeMenu: () => page.getByLabel('Sale', {exact: true}).last().click(),
  });

  await page.getByRole('radio', {name: 'Follow-up'}).click();
  await page
    .getByRole('textbox', {name: 'Note'})
    .fill('Sent the annual quote. She will confirm after Tuesday’s board meeting.');
  await page.getByRole('switch', {name: 'Schedule a callback'}).click();
  await captureScreen(page, 'call/wrap-up');

  await timers.fastForwardTimers({workspaceId: workspace.workspaceId});
  await expect(page.getByText('Wrap-up time is over')).toBeVisible();
  await captureScreen(page, 'call/wrap-up-late');
});

test('outbound call', async ({workspace, openPhone, carrier, runCommand}) => {
  const {agent} = await addSupportQueue(workspace);
  const {phone: to} = await workspace.addContact({phone: await workspace.reserveCustomerNumber()});
  const phone = await openPhone(agent);
  await chooseStatus(phone, 'Available');
  await runCommand(agent, 'placeCall', {
    callId: workspace.workspaceId,
    to,
    isOutsideHoursConfirmed: true,
  });
  await expect(phone.page.getByText('Ringing…').filter({visible: true})).toBeVisible();
  await captureScreen(phone.page, 'call/outbound-ringing');

  const [leg] = await carrier.listLegs({isActive: true, to});
  await carrier.resolveDial(leg!.legId, 'busy');
  await expect(phone.page.getByText('Line busy')).toBeVisible();
  await captureScreen(phone.page, 'call/outbound-busy');
});
