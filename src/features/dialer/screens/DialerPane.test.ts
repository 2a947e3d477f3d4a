import {screen} from '@testing-library/react-native';
import {range} from 'es-toolkit';

import {buildDialerSession} from '@dev/builders/dialer';
import {renderScreen} from '@dev/testing/app';

import {DialerPane} from './DialerPane';

const dialerSessions = range(7).map(index =>
  buildDialerSession({
    id: `session-${index}`,
    name: `Session ${index}`,
    createdAt: index,
    state: index === 0 ? 'running' : 'paused',
  }),
);

it('keeps the oldest session on the first page while it is running', async () => {
  await renderScreen(DialerPane, {documents: {dialerSessions}});

  expect(screen.getByText('Session 0')).toBeOnTheScreen();
  expect(screen.queryByText('Session 1')).toBeNull();
});

it('shows the remaining sessions on request', async () => {
  const {user} = await renderScreen(DialerPane, {documents: {dialerSessions}});

  await user.press(screen.getByRole('button', {name: 'Show more'}));

  expect(screen.getByText('Session 1')).toBeOnTheScreen();
});
