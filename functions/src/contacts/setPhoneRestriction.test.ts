import {createTestContext} from '@dev/testing/createTestContext';
import type {ContactRestriction, Role} from '@domain';

import {loadPhoneConsent, updatePhoneConsent} from '../compliance';

async function createRestrictionContext(role: Role) {
  const {workspace, runCommand} = await createTestContext();
  const member = await workspace.addUser({role});
  const {phone} = await workspace.addContact({id: 'lena'});
  const setRestriction = (restriction: ContactRestriction, isEnabled: boolean) =>
    runCommand(member, 'setPhoneRestriction', {phone, restriction, isEnabled});
  return {workspace, phone, setRestriction};
}

it('sets a restriction on the number and on its contact', async () => {
  const {workspace, phone, setRestriction} = await createRestrictionContext('agent');

  await setRestriction('doNotCall', true);

  expect(await loadPhoneConsent(workspace, phone)).toEqual({doNotCall: true});
  expect(await workspace.getDocument('contacts', 'lena')).toMatchObject({doNotCall: true});
});

it("lets a supervisor lift a member's opt-out", async () => {
  const {workspace, phone, setRestriction} = await createRestrictionContext('supervisor');
  await setRestriction('optOutSms', true);

  await setRestriction('optOutSms', false);

  expect(await loadPhoneConsent(workspace, phone)).toMatchObject({optOutSms: false});
});

it('does not let an agent lift a restriction', async () => {
  const {setRestriction} = await createRestrictionContext('agent');
  await setRestriction('doNotCall', true);

  await expect(setRestriction('doNotCall', false)).rejects.toMatchObject({
    code: 'restrictionNeedsSupervisor',
  });
});

it("does not let an admin lift a customer's STOP, even after repeating it", async () => {
  const {workspace, phone, setRestriction} = await createRestrictionContext('admin');
  await updatePhoneConsent(workspace, phone, {optOutSms: true, optOutSource: 'customer'});
  await setRestriction('optOutSms', true);

  await expect(setRestriction('optOutSms', false)).rejects.toMatchObject({
    code: 'optOutByCustomer',
  });
});
