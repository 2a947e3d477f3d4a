import {DEV_CARRIER_CREDENTIALS} from '@dev/devConfig';
import {createQueueTestContext, CUSTOMER_PHONE, WORKSPACE_PHONE} from '@dev/testing/calls';
import {MINUTE_MS} from '@domain';

import {createFunctions} from './createFunctions';
import {signWebhook} from './telephony';

/** Posts an incoming call and an incoming message, and returns the status and their effects. */
async function postWebhook({
  secret = DEV_CARRIER_CREDENTIALS.webhookSecret,
  ageMs = 0,
  isSigned = true,
}) {
  const {dependencies, telephony, carrier, clock, workspace} = await createQueueTestContext();
  carrier.placeCall({from: CUSTOMER_PHONE, to: WORKSPACE_PHONE});
  carrier.sendMessage({from: CUSTOMER_PHONE, to: WORKSPACE_PHONE, body: 'Hello'});
  const rawBody = Buffer.from(JSON.stringify({events: telephony.takePendingEvents()}));
  const headers = isSigned ? signWebhook(rawBody, secret, clock.now() - ageMs) : {};
  const sendStatus = jest.fn();
  const {handleTelephonyWebhook} = createFunctions(() => dependencies);

  await handleTelephonyWebhook({headers, rawBody} as never, {sendStatus} as never);

  return {
    status: sendStatus.mock.lastCall[0],
    callCount: (await workspace.listDocuments('calls')).length,
    messageCount: (await workspace.listDocuments('messages')).length,
    commandCount: carrier.listCommands().length,
  };
}

describe('handleTelephonyWebhook', () => {
  it('applies a signed batch and answers 204', async () => {
    expect(await postWebhook({})).toMatchObject({status: 204, callCount: 1, messageCount: 1});
  });

  it.each([
    ['a missing signature', {isSigned: false}],
    ['a signature with another secret', {secret: 'another-secret'}],
    ['a signature older than 5 minutes', {ageMs: 5 * MINUTE_MS + 1}],
  ])('answers %s with 401 and changes nothing', async (_title, options) => {
    expect(await postWebhook(options)).toEqual({
      status: 401,
      callCount: 0,
      messageCount: 0,
      commandCount: 0,
    });
  });
});
