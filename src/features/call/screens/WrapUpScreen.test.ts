import {fireEvent, screen, userEvent} from '@testing-library/react-native';

import {
  buildActiveCall,
  buildCallHandling,
  buildCallVisit,
  buildRingingCall,
  buildWrapUpCall,
} from '@dev/builders/calls';
import {buildContact} from '@dev/builders/contacts';
import {TEST_TIME} from '@dev/builders/workspace';
import {advanceTime} from '@dev/testing/app';
import {renderAppWithCall} from '@dev/testing/app/renderAppWithCall';
import {DAY_MS} from '@domain';

const timedOutCall = buildWrapUpCall({
  state: 'ended',
  visits: [
    buildCallVisit({handling: buildCallHandling({endedAt: TEST_TIME, disposition: 'none'})}),
  ],
});

async function saveAsResolved() {
  await userEvent.press(screen.getByRole('radio', {name: 'Resolved'}));
  await userEvent.press(screen.getByRole('button', {name: /^Save/}));
}

it('counts down to the deadline', async () => {
  await renderAppWithCall('wrapUp', buildWrapUpCall());

  await advanceTime(26_000);

  expect(screen.getByText('1:34')).toBeVisible();
});

it('says that the caller was requeued after the audio dropped', async () => {
  const {visits} = buildWrapUpCall();

  await renderAppWithCall(
    'wrapUp',
    buildWrapUpCall({visits: [...visits, buildCallVisit({origin: 'requeue'})]}),
  );

  expect(screen.getByRole('alert')).toHaveTextContent(/Your audio dropped/);
});

it('names the queue in which the agent answered a call that they transferred', async () => {
  const {visits} = buildWrapUpCall();
  const transferVisit = buildCallVisit({origin: 'transfer', queueName: 'Billing'});

  await renderAppWithCall(
    'wrapUp',
    buildWrapUpCall({queueName: 'Billing', visits: [...visits, transferVisit]}),
  );

  expect(screen.getByText(/^Inbound · Support/)).toBeVisible();
});

it('requires a disposition', async () => {
  const {user, backend} = await renderAppWithCall('wrapUp', buildWrapUpCall());

  await user.press(screen.getByRole('button', {name: 'Save and take next call'}));

  expect(screen.getByRole('alert')).toHaveTextContent('Choose how the call ended.');
  expect(backend.listDocuments('wrapUps')).toEqual([]);
});

it('saves the note that was typed during the call', async () => {
  const {user, backend, commitCall} = await renderAppWithCall('onCall', buildActiveCall());
  await user.press(screen.getByRole('button', {name: 'Note'}));
  await user.paste(await screen.findByPlaceholderText(/next person/), 'Wants a quote');
  await commitCall('wrapUp', buildWrapUpCall());

  await saveAsResolved();

  expect(backend.getDocument('wrapUps', 'call-1_maya')).toEqual({
    callId: 'call-1',
    agentId: 'maya',
    disposition: 'resolved',
    note: 'Wants a quote',
    callbackAt: null,
    savedAt: expect.any(Number),
  });
});

it('refuses a note of 1,001 characters', async () => {
  const {user} = await renderAppWithCall('wrapUp', buildWrapUpCall());
  await user.paste(screen.getByLabelText('Note'), 'x'.repeat(1001));

  await saveAsResolved();

  expect(screen.getByRole('alert')).toHaveTextContent('Use at most 1,000 characters.');
});

it('keeps the note when the save is refused', async () => {
  const {user, backend} = await renderAppWithCall('wrapUp', buildWrapUpCall());
  backend.failWrites('wrapUps', 'permissionDenied');
  await user.paste(screen.getByLabelText('Note'), 'Wants a quote');

  await saveAsResolved();

  expect(screen.getByRole('alert')).toHaveTextContent(/don’t have permission/);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Wants a quote');
});

it('saves a draft that outlived the timeout, the next ring and a restart', async () => {
  const {user, backend, commitCall, restartApp} = await renderAppWithCall(
    'wrapUp',
    buildWrapUpCall(),
  );
  await user.paste(screen.getByLabelText('Note'), 'Wants a quote');
  await commitCall(null, timedOutCall);
  await commitCall('ringing', buildRingingCall({id: 'call-2'}));
  await commitCall(null, buildRingingCall({id: 'call-2', offer: null}));
  await restartApp();

  await user.press(screen.getByRole('button', {name: 'Finish the wrap-up for Lena Weber'}));
  await saveAsResolved();

  expect(backend.getDocument('wrapUps', 'call-1_maya')?.note).toBe('Wants a quote');
});

it('asks before discarding a draft after the timeout', async () => {
  const {user, commitCall} = await renderAppWithCall('wrapUp', buildWrapUpCall());
  await user.paste(screen.getByLabelText('Note'), 'Wants a quote');
  await commitCall(null, timedOutCall);

  await user.press(screen.getByRole('button', {name: 'Close'}));
  await user.press(screen.getByRole('button', {name: 'Discard'}));

  expect(screen.getByRole('heading', {name: 'Northwind'})).toBeVisible();
  expect(screen.queryByText(/Finish the wrap-up/)).toBeNull();
});

describe('callback', () => {
  it('defaults to the next day and shows the customer’s local time', async () => {
    const {backend} = await renderAppWithCall('wrapUp', buildWrapUpCall(), {
      documents: {contacts: [buildContact({timezone: 'Europe/Berlin'})]},
    });

    fireEvent(screen.getByRole('switch'), 'valueChange', true);
    expect(await screen.findByText(/16:00 for Lena in Berlin/)).toBeVisible();
    await saveAsResolved();

    expect(backend.getDocument('wrapUps', 'call-1_maya')?.callbackAt).toBe(TEST_TIME + DAY_MS);
  });

  it('refuses a time that has passed', async () => {
    await renderAppWithCall('wrapUp', buildWrapUpCall());
    fireEvent(screen.getByRole('switch'), 'valueChange', true);
    jest.setSystemTime(TEST_TIME + 2 * DAY_MS);

    await saveAsResolved();

    expect(screen.getByRole('alert')).toHaveTextContent('Pick a time in the future.');
  });

  it('is not offered for a withheld number', async () => {
    await renderAppWithCall('wrapUp', buildWrapUpCall({customerPhone: null}));

    expect(screen.queryByText('Schedule a callback')).toBeNull();
  });
});
