import {createTestContext} from '@dev/testing/createTestContext';

it.each([
  ['+12125550147', 'America/New_York'],
  ['+12085550132', null],
])('resolves %s to %s', async (phone, timezone) => {
  const {workspace, runCommand} = await createTestContext();

  expect(await runCommand(await workspace.addUser(), 'getPhoneTimezone', {phone})).toEqual({
    timezone,
  });
});
