import {fireEvent, screen} from '@testing-library/react-native';

import {buildMessageThread} from '@dev/builders/messages';
import {buildPhoneNumber} from '@dev/builders/workspace';
import {advanceTime, applyChange} from '@dev/testing/app';
import {renderApp} from '@dev/testing/app/renderApp';

type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

async function renderAppWithDraft(): Promise<RenderedApp> {
  const app = await renderApp({
    documents: {numbers: [buildPhoneNumber()], messageThreads: [buildMessageThread()]},
  });
  await app.user.press(screen.getByRole('tab', {name: /^Messages/}));
  await app.user.press(await screen.findByRole('button', {name: /annual plan/}));
  fireEvent.changeText(await screen.findByLabelText('Write a text'), 'On my way');
  return app;
}

/** The membership remains, as it does after a workspace switch on another device. */
function closeWorkspace({backend}: RenderedApp): Promise<void> {
  return applyChange(() => backend.failReads('users', 'permissionDenied'));
}

async function pressSignOut({user}: RenderedApp): Promise<void> {
  await user.press(screen.getByRole('button', {name: 'Sign out', disabled: false}));
  await advanceTime(0);
}

it('signs out at once if no input is stored', async () => {
  const app = await renderApp({session: 'signedIn', commands: {listMemberships: () => []}});

  await pressSignOut(app);

  expect(screen.getByLabelText('Work email')).toBeVisible();
});

it('asks before erasing an unsent message', async () => {
  const app = await renderAppWithDraft();
  app.backend.failCommand('sendMessage', 'recipientOptedOut');
  await app.user.press(screen.getByRole('button', {name: 'Send'}));
  await closeWorkspace(app);

  await pressSignOut(app);

  expect(screen.getByText(/^1 text has not been sent/)).toBeVisible();
});

it('erases a draft only after confirmation', async () => {
  const app = await renderAppWithDraft();
  const getStoredState = () => app.services.settingsStorage.getItem('appState');
  await closeWorkspace(app);
  await pressSignOut(app);
  expect(await getStoredState()).toContain('On my way');

  await pressSignOut(app);

  expect(await getStoredState()).not.toContain('On my way');
});
