import {buildPlan} from '@dev/builders/workspace';
import {createAdminTestContext} from '@dev/testing/createAdminTestContext';
import {INVITATION_LIFETIME_MS, type InvitationInput} from '@domain';

const NORTHWIND = {workspaceId: 'northwind'};

async function createInvitationContext(seatCount = 10) {
  const context = await createAdminTestContext({
    plan: {limits: {...buildPlan().limits, seatCount}},
  });
  const riley = {uid: 'riley', email: 'riley@example.com', email_verified: true};
  await context.auth.createUser({uid: riley.uid, email: riley.email, displayName: 'Riley Chen'});
  const inviteMember = (overrides: Partial<InvitationInput> = {}) =>
    context.runAdminCommand('inviteMember', {
      email: riley.email,
      role: 'agent',
      skills: [],
      queueIds: [],
      ...overrides,
    });
  const acceptInvitation = (caller = riley) =>
    context.runCommand(caller, 'acceptInvitation', NORTHWIND);
  return {...context, riley, inviteMember, acceptInvitation};
}

describe('inviteMember', () => {
  it('mails the normalized address', async () => {
    const {mailer, inviteMember} = await createInvitationContext();

    await inviteMember({email: ' Riley@Example.com '});

    expect(await mailer.listMail('riley@example.com')).toMatchObject([
      {subject: 'Alex Morgan invited you to Northwind on Dialtide'},
    ]);
  });

  it('keeps the invitation if the mail fails', async () => {
    const {mailer, riley, runCommand, inviteMember} = await createInvitationContext();
    jest.spyOn(mailer, 'sendMail').mockRejectedValue(new Error('SMTP timeout'));

    expect(await inviteMember()).toEqual({isMailSent: false});
    expect(await runCommand(riley, 'listInvitations', {})).toEqual([
      {...NORTHWIND, workspaceName: 'Northwind', role: 'agent', inviterName: 'Alex Morgan'},
    ]);
  });

  it('refuses the address of a member', async () => {
    const {inviteMember} = await createInvitationContext();

    await expect(inviteMember({email: 'alex@northwind.example'})).rejects.toMatchObject({
      code: 'alreadyMember',
    });
  });

  it('gives the last seat to one of several concurrent invitations', async () => {
    const {workspace, inviteMember} = await createInvitationContext(2);

    const results = await Promise.allSettled(
      ['a', 'b', 'c'].map(name => inviteMember({email: `${name}@example.com`})),
    );

    expect(await workspace.listDocuments('invitations')).toHaveLength(1);
    expect(results.filter(({status}) => status === 'rejected')).toMatchObject([
      {reason: {code: 'seatLimitReached'}},
      {reason: {code: 'seatLimitReached'}},
    ]);
  });

  it('reuses the seat of an expired invitation', async () => {
    const {advanceClock, inviteMember} = await createInvitationContext(2);
    await inviteMember();
    await advanceClock(INVITATION_LIFETIME_MS);

    expect(await inviteMember({email: 'sam@example.com'})).toEqual({isMailSent: true});
  });

  it('resends up to the daily limit', async () => {
    const {inviteMember} = await createInvitationContext(2);
    for (let sentCount = 0; sentCount < 8; sentCount++) {
      await inviteMember();
    }

    await expect(inviteMember()).rejects.toMatchObject({
      code: 'invitationLimitReached',
      params: {limit: 8},
    });
  });
});

describe('acceptInvitation', () => {
  it('adds the member with the invited role, skills and remaining queues', async () => {
    const {workspace, inviteMember, acceptInvitation} = await createInvitationContext();
    await workspace.addQueue({id: 'support'});
    await inviteMember({role: 'supervisor', skills: ['French'], queueIds: ['support', 'deleted']});

    await acceptInvitation();

    expect(await workspace.getDocument('users', 'riley')).toMatchObject({
      name: 'Riley Chen',
      role: 'supervisor',
      skills: ['French'],
      queueIds: ['support'],
    });
    expect((await workspace.getDocument('queues', 'support'))?.memberIds).toEqual(['riley']);
  });

  it('succeeds for both requests of a double tap', async () => {
    const {workspace, inviteMember, acceptInvitation} = await createInvitationContext(2);
    await inviteMember();

    await Promise.all([acceptInvitation(), acceptInvitation()]);

    expect(await workspace.listDocuments('users')).toHaveLength(2);
  });

  it.each([
    {claims: {email_verified: false}, code: 'verifiedEmailRequired'},
    {claims: {email: 'sam@example.com'}, code: 'invitationUnavailable'},
  ])('refuses an ID token with $claims', async ({claims, code}) => {
    const {riley, inviteMember, acceptInvitation} = await createInvitationContext();
    await inviteMember();

    await expect(acceptInvitation({...riley, ...claims})).rejects.toMatchObject({code});
  });

  it('refuses an expired invitation', async () => {
    const {advanceClock, inviteMember, acceptInvitation} = await createInvitationContext();
    await inviteMember();
    await advanceClock(INVITATION_LIFETIME_MS);

    await expect(acceptInvitation()).rejects.toMatchObject({code: 'invitationUnavailable'});
  });

  it('refuses a revoked invitation', async () => {
    const {workspace, runAdminCommand, inviteMember, acceptInvitation} =
      await createInvitationContext();
    await inviteMember();
    const [invitation] = await workspace.listDocuments('invitations');
    await runAdminCommand('revokeInvitation', {invitationId: invitation!.id});

    await expect(acceptInvitation()).rejects.toMatchObject({code: 'invitationUnavailable'});
  });

  it('refuses a declined invitation', async () => {
    const {riley, runCommand, inviteMember, acceptInvitation} = await createInvitationContext();
    await inviteMember();
    await runCommand(riley, 'declineInvitation', NORTHWIND);

    await expect(acceptInvitation()).rejects.toMatchObject({code: 'invitationUnavailable'});
  });

  it('does not readmit a removed member', async () => {
    const {runAdminCommand, inviteMember, acceptInvitation} = await createInvitationContext();
    await inviteMember();
    await acceptInvitation();
    await runAdminCommand('removeMember', {userId: 'riley'});

    await expect(acceptInvitation()).rejects.toMatchObject({code: 'invitationUnavailable'});
  });

  it('refuses if a downgrade has removed the seat', async () => {
    const {workspace, inviteMember, acceptInvitation} = await createInvitationContext();
    await inviteMember();
    await workspace.updateDocument('plan', 'current', {
      limits: {...buildPlan().limits, seatCount: 1},
    });

    await expect(acceptInvitation()).rejects.toMatchObject({code: 'seatLimitReached'});
  });
});
