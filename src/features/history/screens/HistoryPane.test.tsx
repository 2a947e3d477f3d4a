import {screen} from '@testing-library/react-native';

import {buildRecordedCall} from '@dev/builders/supervision';
import {renderScreen} from '@dev/testing/app';

import {HistoryPane} from './HistoryPane';
import {HistoryMirror} from '../components/HistoryMirror';

const calls = [
  buildRecordedCall({id: 'own', flagged: true}),
  buildRecordedCall({id: 'other', contactName: 'Ana Ruiz', participantIds: ['tom']}),
];

function MirroredHistory() {
  return (
    <>
      <HistoryMirror />
      <HistoryPane />
    </>
  );
}

it('says that there are no calls yet', async () => {
  await renderScreen(HistoryPane);

  expect(screen.getByText('No calls yet')).toBeOnTheScreen();
});

it('lists only their own calls for an agent', async () => {
  await renderScreen(HistoryPane, {documents: {calls}});

  expect(screen.getByText('Lena Weber')).toBeOnTheScreen();
  expect(screen.queryByText('Ana Ruiz')).toBeNull();
});

it('opens from SQLite after a cold start offline', async () => {
  const {backend, restartApp, setOnline} = await renderScreen(MirroredHistory, {
    documents: {calls},
  });
  await setOnline(false);
  backend.setDocument('calls', 'own', null);

  await restartApp();

  expect(await screen.findByText('Lena Weber')).toBeOnTheScreen();
  expect(screen.getByText('Showing calls saved at 15:00.')).toBeOnTheScreen();
});

it('does not claim that there are no calls if it has never synced', async () => {
  await renderScreen(MirroredHistory, {
    prepare: ({backend}) => backend.failReads('calls', 'offline'),
  });

  expect(await screen.findByText('Can’t reach Dialtide')).toBeOnTheScreen();
});
