import {createTestContext} from '@dev/testing/createTestContext';
import {sanitizeContactRow, type Role} from '@domain';

import {loadPhoneConsent, updatePhoneConsent} from '../compliance';

const OLD_PHONE = '+14155550132';
const NEW_PHONE = '+12125550147';

async function createContactContext(role: Role = 'agent') {
  const {workspace, runCommand} = await createTestContext();
  const member = await workspace.addUser({role});
  await workspace.addContact({id: 'lena', phone: OLD_PHONE, tags: ['vip']});
  const createContact = (contactId: string, phone: string) =>
    runCommand(member, 'createContact', {contactId, fields: sanitizeContactRow({phone})});
  const changePhone = () =>
    runCommand(member, 'updateContact', {contactId: 'lena', changes: {phone: NEW_PHONE}});
  return {workspace, runCommand, member, createContact, changePhone};
}

describe('createContact', () => {
  it('names the contact that already has the number', async () => {
    const {createContact} = await createContactContext();

    await expect(createContact('zoe', OLD_PHONE)).rejects.toMatchObject({
      code: 'contactPhoneInUse',
      params: {name: 'Lena Weber'},
    });
  });

  it('lets one of several concurrent requests take a number', async () => {
    const {createContact} = await createContactContext();

    const results = await Promise.allSettled(
      ['a', 'b', 'c'].map(id => createContact(id, NEW_PHONE)),
    );

    expect(results.filter(({status}) => status === 'fulfilled')).toHaveLength(1);
  });

  it('accepts a repeated request', async () => {
    const {workspace, createContact} = await createContactContext();
    await createContact('zoe', NEW_PHONE);

    await createContact('zoe', NEW_PHONE);

    expect(await workspace.listDocuments('contacts')).toHaveLength(2);
  });
});

describe('updateContact', () => {
  it('changes only the given fields and their derived ones', async () => {
    const {workspace, runCommand, member} = await createContactContext();

    await runCommand(member, 'updateContact', {contactId: 'lena', changes: {lastName: 'Koch'}});

    expect(await workspace.getDocument('contacts', 'lena')).toMatchObject({
      sortName: 'lena koch',
      tags: ['vip'],
    });
  });

  it('frees the old number', async () => {
    const {workspace, createContact, changePhone} = await createContactContext();
    await changePhone();

    await createContact('zoe', OLD_PHONE);

    expect(await workspace.getDocument('contactPhones', OLD_PHONE)).toEqual({contactId: 'zoe'});
  });

  it('leaves each restriction with its own number', async () => {
    const {workspace, changePhone} = await createContactContext();
    await updatePhoneConsent(workspace, OLD_PHONE, {optOutSms: true});
    await updatePhoneConsent(workspace, NEW_PHONE, {doNotCall: true});

    await changePhone();

    expect(await workspace.getDocument('contacts', 'lena')).toMatchObject({
      optOutSms: false,
      doNotCall: true,
    });
    expect(await loadPhoneConsent(workspace, OLD_PHONE)).toEqual({optOutSms: true});
  });

  it('refuses a deleted contact', async () => {
    const {runCommand, member, changePhone} = await createContactContext('supervisor');
    await runCommand(member, 'deleteContact', {contactId: 'lena'});

    await expect(changePhone()).rejects.toMatchObject({code: 'notFound'});
  });
});

describe('deleteContact', () => {
  it('decrements the tag count once when it is repeated', async () => {
    const {workspace, runCommand, member} = await createContactContext('supervisor');

    await runCommand(member, 'deleteContact', {contactId: 'lena'});
    await runCommand(member, 'deleteContact', {contactId: 'lena'});

    expect(await workspace.listDocuments('contactTags')).toMatchObject([{contactCount: 0}]);
  });

  it('refuses an agent', async () => {
    const {runCommand, member} = await createContactContext();

    await expect(runCommand(member, 'deleteContact', {contactId: 'lena'})).rejects.toMatchObject({
      code: 'permissionDenied',
    });
  });
});
