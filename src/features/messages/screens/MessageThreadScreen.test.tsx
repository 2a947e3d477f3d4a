import {fireEvent, screen} from '@testing-library/react-native';

import type {RouteProps} from '@core/registry';
import {buildMessage, buildMessageThread} from '@dev/builders/messages';
import {buildPhoneNumber} from '@dev/builders/workspace';
import {advanceTime, applyChange, renderScreen, type RenderScreenOptions} from '@dev/testing/app';
import {SECOND_MS} from '@domain';
import {SignOutRow} from '@features/auth';
import {callFeature} from '@features/call';

import {messagesFeature} from '..';
import {MessageThreadScreen} from './MessageThreadScreen';
import {MessagesBackground} from '../components/MessagesBackground';

const {phone} = buildMessage();
const acceptMessage = () => ({state: 'sent', reason: null}) as const;

function ThreadWithBackground(props: RouteProps<'MessageThread'>) {
  return (
    <>
      <MessagesBackground />
      <MessageThreadScreen {...props} />
      <SignOutRow />
    </>
  );
}

async function renderThread(
  documents: RenderScreenOptions['documents'] = {},
  workspace?: RenderScreenOptions['workspace'],
) {
  const result = await renderScreen(ThreadWithBackground, {
    params: {phone},
    workspace,
    features: [callFeature, messagesFeature],
    documents: {numbers: [buildPhoneNumber()], ...documents},
    commands: {sendMessage: acceptMessage},
  });

  async function submitMessage(body: string) {
    fireEvent.changeText(screen.getByLabelText('Write a text'), body);
    await result.user.press(screen.getByRole('button', {name: 'Send'}));
    await advanceTime(0);
  }

  return {...result, submitMessage};
}

describe('the outbox', () => {
  it('is counted in the sign-out confirmation', async () => {
    const {user, submitMessage, setOnline} = await renderThread();
    await setOnline(false);
    await submitMessage('First');
    await submitMessage('Second');

    await user.press(screen.getByRole('button', {name: 'Sign out'}));

    expect(screen.getByText(/^2 texts have not been sent/)).toBeVisible();
  });

  it('sends messages written offline once and in order, after a restart', async () => {
    const {backend, submitMessage, setOnline, restartApp} = await renderThread();
    await setOnline(false);
    await submitMessage('First');
    await submitMessage('Second');

    await restartApp();
    expect(screen.getAllByText('Waiting to send')).toHaveLength(2);
    await setOnline(true);
    await restartApp();

    expect(backend.getCommandInputs('sendMessage')).toMatchObject([
      {body: 'First'},
      {body: 'Second'},
    ]);
  });

  it('repeats a timed-out message under the same id before it sends the next', async () => {
    const {backend, submitMessage} = await renderThread();
    backend.failCommand('sendMessage', 'timeout');
    await submitMessage('First');
    await submitMessage('Second');

    backend.commandHandlers.sendMessage = acceptMessage;
    await advanceTime(SECOND_MS);

    expect(backend.getCommandInputs('sendMessage')).toMatchObject([
      {messageId: 'generated-1'},
      {messageId: 'generated-1'},
      {messageId: 'generated-2'},
    ]);
  });

  it('keeps a refused message, which Edit returns to the composer', async () => {
    const {backend, user, submitMessage} = await renderThread();
    backend.failCommand('sendMessage', 'dailyMessageLimitReached', {limit: 200});
    await submitMessage('Speak at 10:30!');
    expect(screen.getByText(/limit of 200 texts a day/)).toBeOnTheScreen();

    await user.press(screen.getByRole('button', {name: 'Edit'}));

    expect(screen.getByLabelText('Write a text')).toHaveDisplayValue('Speak at 10:30!');
  });
});

describe('the composer', () => {
  it('names a curly apostrophe that costs a segment, and straightens it', async () => {
    const {user} = await renderThread();
    fireEvent.changeText(screen.getByLabelText('Write a text'), `It’s ${'a'.repeat(95)}`);
    expect(screen.getByText('100 / 134 · 2 segments')).toBeOnTheScreen();
    expect(screen.getByText(/A curly quote \(’\)/)).toBeOnTheScreen();

    await user.press(screen.getByRole('button', {name: 'Use plain punctuation'}));

    expect(screen.getByText('100 / 160')).toBeOnTheScreen();
  });

  it('cannot send more than 1,600 characters', async () => {
    await renderThread();

    fireEvent.changeText(screen.getByLabelText('Write a text'), 'a'.repeat(1601));

    expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
  });

  it('is replaced by a notice for a number that has opted out', async () => {
    await renderThread({phoneConsents: {[phone]: {optOutSms: true}}});

    expect(screen.getByText('Opted out of texts')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Write a text')).toBeNull();
  });
});

it('shows a campaign message only once it has been sent', async () => {
  const message = buildMessage({origin: 'campaign', state: 'held', body: 'Your plan renews soon.'});
  const {backend} = await renderThread({messages: [message]});
  expect(screen.queryByText('Your plan renews soon.')).toBeNull();

  await applyChange(() => backend.updateDocument('messages', message.id, {state: 'delivered'}));

  expect(screen.getByText(/January renewal · .* · Delivered/)).toBeOnTheScreen();
});

it('shows times in the workspace’s time zone', async () => {
  const message = buildMessage({at: Date.parse('2027-01-12T09:00Z')});

  await renderThread({messages: [message]}, {timezone: 'Asia/Kathmandu'});

  expect(screen.getByText('14:45')).toBeOnTheScreen();
});

it('retries a failed message', async () => {
  const message = buildMessage({origin: 'member', state: 'failed', reason: 'unreachable'});
  const {backend, user} = await renderThread({messages: [message]});

  await user.press(screen.getByRole('button', {name: 'Retry'}));

  expect(backend.getCommandInputs('retryMessage')).toEqual([{messageId: message.id}]);
});

it('opts a customer out only after the member confirms it', async () => {
  const message = buildMessage({body: 'No more texts'});
  const thread = buildMessageThread(message, {possibleOptOutBody: message.body});
  const {backend, user} = await renderThread({messages: [message], messageThreads: [thread]});

  await user.press(screen.getByRole('button', {name: 'Opt them out'}));
  expect(backend.getCommandInputs('resolvePossibleOptOut')).toEqual([]);
  await user.press(screen.getByRole('button', {name: 'Stop texts'}));

  expect(backend.getCommandInputs('resolvePossibleOptOut')).toEqual([
    {threadId: phone, isOptOut: true},
  ]);
});

describe('a new message', () => {
  it('is marked as read, without a notification, in the open thread', async () => {
    const {backend, services} = await renderThread();
    const thread = buildMessageThread(buildMessage(), {unreadCount: 1});

    await applyChange(() => backend.setDocument('messageThreads', thread.id, thread));

    expect(backend.getCommandInputs('markThreadRead')).toEqual([
      {threadId: phone, lastMessageId: 'message'},
    ]);
    expect([...services.notifications.displayed.values()]).toEqual([]);
  });

  it('shows a notification for another thread', async () => {
    const {backend, services} = await renderThread();
    const message = buildMessage({phone: '+12125550101', contactName: 'Ana Ruiz', body: 'Hello'});
    const thread = buildMessageThread(message, {unreadCount: 1});

    await applyChange(() => backend.setDocument('messageThreads', thread.id, thread));

    expect([...services.notifications.displayed.values()]).toMatchObject([
      {title: 'Ana Ruiz', body: 'Hello'},
    ]);
  });
});
