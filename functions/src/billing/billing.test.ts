import {buildPlan} from '@dev/builders/workspace';
import {createAdminTestContext} from '@dev/testing/createAdminTestContext';
import {TRIAL_PLAN} from '@domain';

import {ConfiguredBilling} from './ConfiguredBilling';

const proOffer = {
  ...buildPlan({id: 'pro', name: 'Pro'}),
  monthlyPrice: {minorUnits: 9900, currency: 'EUR'},
};

function createConfiguredContext(workspaceIds: string[]) {
  const config = {contactEmail: 'plans@operator.example', plans: [{...proOffer, workspaceIds}]};
  return createAdminTestContext({
    dependencies: {billing: new ConfiguredBilling(JSON.stringify(config))},
  });
}

describe('purchasePlan', () => {
  it('keeps members and numbers after a downgrade', async () => {
    const {workspace, runAdminCommand} = await createAdminTestContext();
    await Promise.all(
      [1, 2, 3, 4, 5, 6].map(index =>
        workspace.addNumber({id: `n${index}`, e164: `+44207946010${index}`}),
      ),
    );

    await runAdminCommand('purchasePlan', {planId: 'starter'});

    expect(await workspace.getDocument('plan', 'current')).toMatchObject({
      limits: {numberCount: 5},
    });
    expect(await workspace.listDocuments('numbers')).toHaveLength(6);
    expect(await workspace.listDocuments('users')).toHaveLength(1);
  });

  it('locks the features that the new plan lacks', async () => {
    const {runAdminCommand} = await createAdminTestContext();

    await runAdminCommand('purchasePlan', {planId: 'starter'});

    await expect(
      runAdminCommand('startMonitoring', {callId: 'call', mode: 'listen'}),
    ).rejects.toMatchObject({code: 'featureNotInPlan'});
  });

  it('refuses a supervisor', async () => {
    const {workspace, runCommand} = await createAdminTestContext();
    const sofia = await workspace.addUser({id: 'sofia', role: 'supervisor'});

    await expect(runCommand(sofia, 'purchasePlan', {planId: 'growth'})).rejects.toMatchObject({
      code: 'permissionDenied',
    });
  });
});

it('restores a purchase that was never stored', async () => {
  const {workspace, dependencies, runAdminCommand} = await createAdminTestContext({
    plan: TRIAL_PLAN,
  });
  await dependencies.billing.purchase('northwind', 'growth');

  await runAdminCommand('restorePlan', {});

  expect((await workspace.getDocument('plan', 'current'))?.id).toBe('growth');
});

describe('ConfiguredBilling', () => {
  it('lists the offers without their workspaceIds', async () => {
    const {runAdminCommand} = await createConfiguredContext(['contoso']);

    expect(await runAdminCommand('getPlanCatalog', {})).toEqual({
      contactEmail: 'plans@operator.example',
      offers: [proOffer],
    });
  });

  it('refuses a purchase and names the contact', async () => {
    const {runAdminCommand} = await createConfiguredContext([]);

    await expect(runAdminCommand('purchasePlan', {planId: 'pro'})).rejects.toMatchObject({
      code: 'purchaseUnavailable',
      params: {contactEmail: 'plans@operator.example'},
    });
  });

  it.each([
    {workspaceIds: ['northwind'], expectedPlanId: 'pro'},
    {workspaceIds: [], expectedPlanId: 'trial'},
  ])(
    'reconciles to $expectedPlanId for workspaceIds $workspaceIds',
    async ({workspaceIds, expectedPlanId}) => {
      const {workspace, server} = await createConfiguredContext(workspaceIds);

      await server.reconcileState();

      expect((await workspace.getDocument('plan', 'current'))?.id).toBe(expectedPlanId);
    },
  );

  it('keeps the stored plan and names the field if the configuration is invalid', async () => {
    const billing = new ConfiguredBilling('{"plans": []}');
    const {workspace, server} = await createAdminTestContext({dependencies: {billing}});

    await expect(server.reconcileState()).rejects.toThrow(/contactEmail/);

    expect((await workspace.getDocument('plan', 'current'))?.id).toBe('business');
  });
});
