import {range} from 'es-toolkit';

import {createTestContext} from '@dev/testing/createTestContext';
import {sanitizeContactRow, sumUpsertCounts} from '@domain';

import {upsertContacts} from '.';
import {loadPhoneConsent, updatePhoneConsent} from '../compliance';

const phone = '+14155550132';

it('updates the contact that has the number and erases nothing', async () => {
  const {workspace, workspaceContext} = await createTestContext();
  await workspace.addContact({phone, company: 'Acme', tags: ['vip']});

  await upsertContacts(workspaceContext, [
    {phone, firstName: '', lastName: 'Koch', company: null, tags: ['Lead']},
  ]);

  expect(await workspace.listDocuments('contacts')).toMatchObject([
    {firstName: 'Lena', lastName: 'Koch', company: 'Acme', tags: ['vip', 'lead']},
  ]);
});

it('changes nothing when it runs again', async () => {
  const {workspaceContext} = await createTestContext();
  const rows = [{phone, firstName: 'Zoë', tags: ['lead'], optOutSms: true}];
  await upsertContacts(workspaceContext, rows);

  expect(await upsertContacts(workspaceContext, rows)).toEqual({
    addedCount: 0,
    updatedCount: 0,
    unchangedCount: 1,
  });
});

it('creates and counts each contact once under concurrent imports', async () => {
  const {workspace, workspaceContext} = await createTestContext();
  const rows = range(10, 30).map(suffix => ({phone: `+141555501${suffix}`, tags: ['a/b']}));

  const counts = await Promise.all(range(3).map(() => upsertContacts(workspaceContext, rows)));

  expect(sumUpsertCounts(counts).addedCount).toBe(20);
  expect(await workspace.listDocuments('contacts')).toHaveLength(20);
  expect(await workspace.listDocuments('contactTags')).toMatchObject([
    {name: 'a/b', contactCount: 20},
  ]);
});

it('sanitizes unvalidated text', async () => {
  const {workspace, workspaceContext} = await createTestContext();

  await upsertContacts(workspaceContext, [
    {phone, firstName: ' Zoë\n Ann ', lastName: 'x'.repeat(500), email: 'none'},
  ]);

  expect(await workspace.listDocuments('contacts')).toMatchObject([
    {firstName: 'Zoë Ann', lastName: 'x'.repeat(80), email: null},
  ]);
});

it('stores an imported opt-out under the number', async () => {
  const {workspace, workspaceContext} = await createTestContext();

  await upsertContacts(workspaceContext, [{phone, optOutSms: true}]);

  expect(await loadPhoneConsent(workspace, phone)).toEqual({
    optOutSms: true,
    optOutSource: 'member',
  });
});

it.each([true, false])('keeps a STOP when the row has optOutSms %s', async optOutSms => {
  const {workspace, workspaceContext} = await createTestContext();
  await updatePhoneConsent(workspace, phone, {optOutSms: true, optOutSource: 'customer'});

  await upsertContacts(workspaceContext, [{phone, optOutSms}]);

  expect(await loadPhoneConsent(workspace, phone)).toEqual({
    optOutSms: true,
    optOutSource: 'customer',
  });
});

it('restores the restrictions of a contact that is deleted and imported again', async () => {
  const {workspace, runCommand} = await createTestContext();
  const admin = await workspace.addUser({role: 'admin'});
  const contact = await workspace.addContact({phone});
  await updatePhoneConsent(workspace, phone, {optOutSms: true, doNotCall: true});
  await runCommand(admin, 'deleteContact', {contactId: contact.id});

  await runCommand(admin, 'importContacts', {rows: [sanitizeContactRow({phone})]});

  expect(await workspace.listDocuments('contacts')).toMatchObject([
    {firstName: '', optOutSms: true, doNotCall: true},
  ]);
});

it('refuses an import by a supervisor', async () => {
  const {workspace, runCommand} = await createTestContext();
  const supervisor = await workspace.addUser({role: 'supervisor'});

  await expect(
    runCommand(supervisor, 'importContacts', {rows: [sanitizeContactRow({phone})]}),
  ).rejects.toMatchObject({code: 'permissionDenied'});
});
