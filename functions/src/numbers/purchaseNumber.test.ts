import {buildPhoneNumber, buildPlan} from '@dev/builders/workspace';
import {createWorkspaceFixture} from '@dev/builders/WorkspaceFixture';
import {NUMBER_ACTIVATION_MS} from '@dev/carrier/carrier.config';
import {createAdminTestContext} from '@dev/testing/createAdminTestContext';
import type {TestContextOptions} from '@dev/testing/createTestContext';
import {MINUTE_MS, type AvailableNumber} from '@domain';

import {getNumberRouteRef, loadSettings} from '../server';
import {PURCHASE_TIMEOUT_MS} from './pendingPurchases';

const E164 = '+442079460200';

async function createPurchaseContext(options?: TestContextOptions) {
  const context = await createAdminTestContext(options);
  const {runAdminCommand, workspace, carrier, firestore} = context;
  return {
    ...context,
    purchaseNumber: (overrides: Partial<AvailableNumber> = {}) =>
      runAdminCommand('purchaseNumber', {offer: buildPhoneNumber({e164: E164, ...overrides})}),
    listStates: async () => (await workspace.listDocuments('numbers')).map(({state}) => state),
    hasRoute: async () => (await getNumberRouteRef(firestore, E164).get()).exists,
    countExecutions: (name: 'purchaseNumber' | 'releaseNumber') =>
      carrier.listCommands({name}).filter(({outcome}) => outcome === 'executed').length,
  };
}

function listRejectionCodes(results: PromiseSettledResult<unknown>[]): string[] {
  return results.flatMap(result => (result.status === 'rejected' ? [result.reason.code] : []));
}

it('receives calls on a purchased number', async () => {
  const {purchaseNumber, driver} = await createPurchaseContext();
  const {id} = await purchaseNumber();

  const callId = await driver.receiveCall({to: E164});

  expect((await driver.getCall(callId)).callerIdNumberId).toBe(id);
});

it('makes only the first number the default caller ID', async () => {
  const {purchaseNumber, workspace} = await createPurchaseContext();

  const {id} = await purchaseNumber();
  await purchaseNumber({e164: '+442079460201'});

  expect((await loadSettings(workspace)).defaultNumberId).toBe(id);
});

it('stores the details from the carrier rather than those of the offer', async () => {
  const {purchaseNumber, workspace} = await createPurchaseContext();

  const {id} = await purchaseNumber({messagesPerSecond: 1000});

  expect((await workspace.getDocument('numbers', id))?.messagesPerSecond).toBe(10);
});

it('buys once for two concurrent requests', async () => {
  const {purchaseNumber, listStates, countExecutions} = await createPurchaseContext();

  await Promise.all([purchaseNumber(), purchaseNumber()]);

  expect(await listStates()).toEqual(['active']);
  expect(countExecutions('purchaseNumber')).toBe(1);
});

it('holds the plan limit under concurrent purchases', async () => {
  const limits = {...buildPlan().limits, numberCount: 2};
  const {purchaseNumber, countExecutions} = await createPurchaseContext({plan: {limits}});

  const results = await Promise.allSettled(
    [1, 2, 3, 4].map(digit => purchaseNumber({e164: `+44207946020${digit}`})),
  );

  expect(listRejectionCodes(results)).toEqual(['numberLimitReached', 'numberLimitReached']);
  expect(countExecutions('purchaseNumber')).toBe(2);
});

it('gives a number to one of two workspaces that order it at once', async () => {
  const {purchaseNumber, firestore, runCommand, hasRoute} = await createPurchaseContext();
  const contoso = await createWorkspaceFixture(firestore, {workspace: {id: 'contoso'}});
  const otherAdmin = await contoso.addUser({role: 'admin'});

  const results = await Promise.allSettled([
    purchaseNumber(),
    runCommand(otherAdmin, 'purchaseNumber', {offer: buildPhoneNumber({e164: E164})}),
  ]);

  expect(listRejectionCodes(results)).toEqual(['numberUnavailable']);
  expect(await hasRoute()).toBe(true);
});

it('keeps nothing when the carrier refuses', async () => {
  const {purchaseNumber, carrier, listStates, hasRoute} = await createPurchaseContext();
  carrier.setNumberBehavior(E164, {purchaseOutcome: 'refused'});

  await expect(purchaseNumber()).rejects.toMatchObject({code: 'numberUnavailable'});

  expect(await listStates()).toEqual([]);
  expect(await hasRoute()).toBe(false);
});

it('releases a number whose price differs from the confirmed one', async () => {
  const {purchaseNumber, countExecutions} = await createPurchaseContext();

  const purchase = purchaseNumber({monthlyCost: {minorUnits: 99, currency: 'USD'}});

  await expect(purchase).rejects.toMatchObject({code: 'numberPriceChanged'});
  expect(countExecutions('releaseNumber')).toBe(1);
});

it.each(['unconfirmed', 'unavailable'] as const)(
  'completes a purchase exactly once after the carrier was %s',
  async code => {
    const {purchaseNumber, carrier, advanceClock, server, listStates, countExecutions} =
      await createPurchaseContext();
    carrier.failNextCommand({name: 'purchaseNumber', code, count: 3});
    expect((await purchaseNumber()).state).toBe('pending');

    await advanceClock(MINUTE_MS);
    await server.reconcileState();

    expect(await listStates()).toEqual(['active']);
    expect(countExecutions('purchaseNumber')).toBe(1);
  },
);

it('activates a pending number when the carrier reports it', async () => {
  const {purchaseNumber, carrier, advanceClock, listStates} = await createPurchaseContext();
  carrier.setNumberBehavior(E164, {purchaseOutcome: 'pending'});
  expect((await purchaseNumber()).state).toBe('pending');

  await advanceClock(NUMBER_ACTIVATION_MS);

  expect(await listStates()).toEqual(['active']);
});

it('replaces a failed number when it is ordered again', async () => {
  const {purchaseNumber, carrier, advanceClock, listStates} = await createPurchaseContext();
  carrier.setNumberBehavior(E164, {purchaseOutcome: 'failed'});
  await purchaseNumber();
  await advanceClock(NUMBER_ACTIVATION_MS);
  expect(await listStates()).toEqual(['failed']);

  carrier.setNumberBehavior(E164, {purchaseOutcome: 'active'});
  await purchaseNumber();

  expect(await listStates()).toEqual(['active']);
});

it('fails and releases a pending number whose status event was lost', async () => {
  const {purchaseNumber, carrier, advanceClock, server, listStates, countExecutions} =
    await createPurchaseContext();
  carrier.setNumberBehavior(E164, {purchaseOutcome: 'pending'});
  carrier.dropNextEvent('number.status');
  await purchaseNumber();

  await advanceClock(PURCHASE_TIMEOUT_MS);
  await server.reconcileState();

  expect(await listStates()).toEqual(['failed']);
  expect(countExecutions('releaseNumber')).toBe(1);
});

it('does not release a number that the cancelled order never obtained', async () => {
  const {purchaseNumber, carrier, runAdminCommand, countExecutions} = await createPurchaseContext();
  carrier.addOwnedNumbers([E164]);
  carrier.failNextCommand({name: 'purchaseNumber', code: 'unavailable', count: 3});
  const {id} = await purchaseNumber();

  await runAdminCommand('releaseNumber', {numberId: id});

  expect(countExecutions('releaseNumber')).toBe(0);
});
