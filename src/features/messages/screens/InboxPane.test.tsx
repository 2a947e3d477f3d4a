import {screen} from '@testing-library/react-native';

import {buildContact} from '@dev/builders/contacts';
import {buildMessage, buildMessageThread} from '@dev/builders/messages';
import {advanceTime, renderScreen} from '@dev/testing/app';

import {messagesFeature} from '..';
import {InboxPane} from './InboxPane';

const features = [messagesFeature];

it('shows the contact’s current name', async () => {
  const documents = {
    messageThreads: [buildMessageThread()],
    contacts: [buildContact({lastName: 'Vogel'})],
  };

  await renderScreen(InboxPane, {features, documents});

  expect(screen.getByText('Lena Vogel')).toBeOnTheScreen();
});

it.each([
  ['Unread · 1', {unreadCount: 2}],
  ['Possible opt-outs · 1', {possibleOptOutBody: 'No more texts'}],
])('filters by "%s"', async (name, threadFields) => {
  const messageThreads = [
    buildMessageThread(buildMessage({body: 'No more texts'}), threadFields),
    buildMessageThread(buildMessage({phone: '+12125550101', body: 'Thanks'})),
  ];
  const {user} = await renderScreen(InboxPane, {features, documents: {messageThreads}});

  await user.press(screen.getByRole('radio', {name}));
  await advanceTime(0);

  expect(screen.getByText(/No more texts/)).toBeOnTheScreen();
  expect(screen.queryByText('Thanks')).toBeNull();
});

it('leads an admin without a number to buy one', async () => {
  const {user, openedRoutes} = await renderScreen(InboxPane, {features, member: {role: 'admin'}});

  await user.press(screen.getByRole('button', {name: 'Buy a number'}));

  expect(openedRoutes).toMatchObject([{name: 'BuyNumber'}]);
});
