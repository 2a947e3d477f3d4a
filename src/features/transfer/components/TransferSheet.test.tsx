import {screen} from '@testing-library/react-native';
import {noop} from 'es-toolkit';

import {buildActiveCall, buildQueueEntry} from '@dev/builders/calls';
import {buildQueue, buildUser} from '@dev/builders/workspace';
import {applyChange, renderScreen} from '@dev/testing/app';

import {TransferSheet} from './TransferSheet';

function OpenTransferSheet() {
  return <TransferSheet call={buildActiveCall()} isOpen onClose={noop} />;
}

function renderSheet() {
  const tom = buildUser({id: 'tom', name: 'Tom Hale', status: 'available', queueIds: ['support']});
  return renderScreen(OpenTransferSheet, {
    documents: {users: [tom], queues: [buildQueue()], queueEntries: [buildQueueEntry()]},
  });
}

it('transfers to a queue, which shows its availability', async () => {
  const {user, backend} = await renderSheet();

  await user.press(await screen.findByRole('tab', {name: 'Queues'}));
  await user.press(screen.getByText('1 available · 1 waiting'));
  await user.press(screen.getByRole('button', {name: 'Transfer to Support'}));

  expect(backend.getCommandInputs('transferCall')).toEqual([
    {callId: 'call-1', target: {type: 'queue', id: 'support'}},
  ]);
});

it('deselects a user who starts to ring', async () => {
  const {user, backend} = await renderSheet();
  await user.press(await screen.findByText('Tom Hale'));

  await applyChange(() =>
    backend.updateDocument('users', 'tom', {activity: 'ringing', activeCallId: 'call-2'}),
  );

  expect(screen.getByRole('button', {name: 'Choose a teammate'})).toBeDisabled();
});
