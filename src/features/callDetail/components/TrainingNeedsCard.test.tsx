import {screen} from '@testing-library/react-native';

import {TEST_TIME} from '@dev/builders/workspace';
import {renderScreen} from '@dev/testing/app';
import type {QualityRecord} from '@domain';

import {TrainingNeedsCard} from './TrainingNeedsCard';

function buildRecord(callId: string, greetingPoints: number, agentId = 'maya'): QualityRecord {
  const points = {greeting: greetingPoints};
  return {id: callId, callId, agentId, endedAt: TEST_TIME, score: 80, points};
}

function renderCard(qualityRecords: QualityRecord[]) {
  return renderScreen(() => <TrainingNeedsCard userId="maya" />, {
    member: {id: 'sofia', role: 'supervisor'},
    documents: {qualityRecords},
  });
}

it('opens the worst call of a training need', async () => {
  const {user, openedRoutes} = await renderCard([buildRecord('best', 20), buildRecord('worst', 0)]);

  await user.press(screen.getByRole('button', {name: /No greeting in 1 of 2 calls/}));

  expect(openedRoutes).toEqual([{name: 'CallDetail', params: {callId: 'worst'}}]);
});

it('ignores the records of other agents', async () => {
  await renderCard([buildRecord('own', 20), buildRecord('other', 0, 'tom')]);

  expect(screen.getByText('Nothing stands out')).toBeOnTheScreen();
});
