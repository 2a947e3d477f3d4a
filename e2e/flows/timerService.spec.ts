import {expect, test} from '../support';

test('a fast-forwarded timer reaches a deadline that is ten minutes away', async ({
  workspace,
  carrier,
  fastForwardTimer,
}) => {
  const queue = await workspace.addQueue({maxWaitSeconds: 600, callbackEnabled: true});
  const {e164} = await workspace.addNumber({assignedTo: {type: 'queue', id: queue.id}});
  await carrier.placeCall({from: await workspace.reserveCustomerNumber(), to: e164});

  // The call has one timer at a time, and each position announcement comes before the deadline.
  await expect(async () => {
    await fastForwardTimer('expireCallDeadlines');
    expect(await workspace.listDocuments('callbacks')).toHaveLength(1);
  }).toPass({intervals: [0]});
});
