import {captureScreen, expect, test} from '../support';
import {addSupportQueue, chooseStatus} from '../support/agentSteps';

test('agent home', async ({workspace, openPhone}) => {
  const {agent} = await addSupportQueue(workspace);
  const permissions = {microphone: 'blocked', notifications: 'requestable'} as const;
  const phone = await openPhone(agent, {permissions});
  const {page} = phone;
  await expect(page.getByText('Microphone is off')).toBeVisible();
  await captureScreen(page, 'home/permissions');

  await phone.setPermission('microphone', 'granted');
  await chooseStatus(phone, 'Available');
  await captureScreen(page, 'home/available');

  await workspace.updateDocument('heartbeats', agent.id, {
    deviceId: 'other',
    deviceName: 'Pixel 9',
  });
  await workspace.updateDocument('users', agent.id, {
    status: 'away',
    requestedStatus: 'away',
    statusReason: 'ringTimeout',
  });
  await expect(page.getByText('You missed a call')).toBeVisible();
  await captureScreen(page, 'home/status-changed');

  await phone.setAirplaneMode(true);
  await phone.restart();
  await expect(page.getByText('Calls can’t reach you')).toBeVisible();
  await captureScreen(page, 'home/offline');
});
