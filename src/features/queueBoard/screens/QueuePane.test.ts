import {fireEvent, screen} from '@testing-library/react-native';

import {buildCallback, buildQueueEntry} from '@dev/builders/calls';
import {buildVoiceSession} from '@dev/builders/voiceSession';
import {buildQueue, TEST_TIME} from '@dev/builders/workspace';
import {advanceTime, renderScreen} from '@dev/testing/app';
import {MINUTE_MS, type Callback, type QueueEntry} from '@domain';
import {callFeature} from '@features/call';

import {QueuePane} from './QueuePane';

function renderBoard(documents: {queueEntries?: QueueEntry[]; callbacks?: Callback[]}) {
  return renderScreen(QueuePane, {
    features: [callFeature],
    member: {queueIds: ['support']},
    documents: {queues: [buildQueue(), buildQueue({id: 'sales', name: 'Sales'})], ...documents},
    commands: {claimCallback: () => buildVoiceSession('callback')},
  });
}

it('counts up the wait of a caller', async () => {
  await renderBoard({queueEntries: [buildQueueEntry({enqueuedAt: TEST_TIME - 48_000})]});

  await advanceTime(2000);

  expect(screen.getByText('0:50')).toBeVisible();
});

it('shows an agent the callers of other queues only on request', async () => {
  const {user} = await renderBoard({queueEntries: [buildQueueEntry({queueId: 'sales'})]});
  expect(screen.getByText('No one is waiting')).toBeVisible();

  await user.press(screen.getByRole('button', {name: 'Queues, My queues'}));
  await user.press(await screen.findByRole('radio', {name: 'All queues'}));

  expect(await screen.findByText('Lena Weber')).toBeOnTheScreen();
});

it('claims a callback with Call', async () => {
  const callback = buildCallback();
  const {user, backend} = await renderBoard({callbacks: [callback]});

  await user.press(screen.getByRole('button', {name: 'Call Lena Weber'}));

  expect(backend.getCommandInputs('claimCallback')).toMatchObject([{callbackId: callback.id}]);
});

it('offers no Call while the caller is still connected', async () => {
  await renderBoard({callbacks: [buildCallback({waitingCallId: 'call-1'})]});

  expect(screen.getByText('Support · still on the line')).toBeVisible();
  expect(screen.queryByRole('button', {name: 'Call Lena Weber'})).toBeNull();
});

it('shows another agent’s callback once it is 15 minutes overdue', async () => {
  const dueAt = TEST_TIME - 14 * MINUTE_MS;
  await renderBoard({callbacks: [buildCallback({ownerId: 'tom', ownerName: 'Tom Hale', dueAt})]});
  expect(screen.getByText('No callbacks to make')).toBeVisible();

  await advanceTime(MINUTE_MS);

  expect(screen.getByText('Support · 15 min overdue · for Tom')).toBeVisible();
});

describe('the sheet of an agent’s own callback', () => {
  const callback = buildCallback({kind: 'scheduled', ownerId: 'maya', dueAt: TEST_TIME});

  async function openCallbackSheet() {
    const result = await renderBoard({callbacks: [callback]});
    await result.user.press(screen.getByRole('button', {name: /^Lena Weber/}));
    return result;
  }

  it('reschedules to a time in the device’s time zone', async () => {
    const {user, backend} = await openCallbackSheet();
    await user.press(await screen.findByRole('button', {name: /^Reschedule/}));

    fireEvent(screen.getByTestId('date-picker'), 'confirm', new Date('2027-01-14'));
    fireEvent(screen.getByTestId('time-picker'), 'confirm', new Date('1970-01-01T09:30Z'));
    await advanceTime(0);

    expect(backend.getCommandInputs('rescheduleCallback')).toEqual([
      {callbackId: callback.id, dueAt: new Date('2027-01-14T09:30').getTime()},
    ]);
  });

  it('cancels after a confirmation', async () => {
    const {user, backend} = await openCallbackSheet();
    await user.press(await screen.findByRole('button', {name: 'Cancel callback'}));

    await user.press(screen.getAllByRole('button', {name: 'Cancel callback'}).at(-1)!);

    expect(backend.getCommandInputs('cancelCallback')).toEqual([{callbackId: callback.id}]);
  });
});
