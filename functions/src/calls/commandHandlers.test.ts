import {createQueueTestContext} from '@dev/testing/calls';

import {getCollection, type MemberContext} from '../server';
import {callCommandHandlers} from './commandHandlers';

it('keeps a status that the agent requests between authorization and the answer', async () => {
  const {driver, workspace, workspaceContext, maya} = await createQueueTestContext();
  const input = await driver.getOfferInput(await driver.receiveCall());
  const memberSnapshot = await getCollection(workspace, 'users').doc(maya.id).get();
  const context = {...workspaceContext, member: memberSnapshot.data(), memberSnapshot};
  await workspace.updateDocument('users', maya.id, {requestedStatus: 'away'});

  await callCommandHandlers!.answerCall!(context as MemberContext, input);

  expect(await driver.getUser(maya)).toMatchObject({activity: 'onCall', requestedStatus: 'away'});
});
