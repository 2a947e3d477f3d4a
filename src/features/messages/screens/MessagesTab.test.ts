import {screen, within} from '@testing-library/react-native';

import {buildMessage, buildMessageThread} from '@dev/builders/messages';
import {renderApp} from '@dev/testing/app/renderApp';

const documents = {messageThreads: [buildMessageThread(buildMessage(), {unreadCount: 3})]};

function getMessagesTab() {
  return screen.getByRole('tab', {name: /^Messages/});
}

it('counts the unread threads before its first visit', async () => {
  await renderApp({documents});

  expect(within(getMessagesTab()).getByText('1', {includeHiddenElements: true})).toBeOnTheScreen();
});

it('lists the threads when its first visit is offline', async () => {
  const {user, setOnline} = await renderApp({documents});
  await setOnline(false);

  await user.press(getMessagesTab());

  expect(await screen.findByText('Lena Weber')).toBeVisible();
});
