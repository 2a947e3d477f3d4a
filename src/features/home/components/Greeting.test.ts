import {screen} from '@testing-library/react-native';

import {buildQueue, buildUser} from '@dev/builders/workspace';
import {renderScreen} from '@dev/testing/app';

import {Greeting} from './Greeting';

it.each([
  {tom: {idleSince: 3, skills: ['German']}, expected: 'You’re next in line for Support.'},
  {tom: {idleSince: 1, skills: []}, expected: 'You’re next in line for Support.'},
  {tom: {idleSince: 1, skills: ['German']}, expected: 'You’re taking calls for Support.'},
])('says "$expected" when the other member is $tom', async ({tom, expected}) => {
  const presence = {status: 'available', requestedStatus: 'available'} as const;
  const queueIds = ['support'];

  await renderScreen(Greeting, {
    member: {...presence, queueIds, idleSince: 2, skills: ['German']},
    documents: {
      users: [buildUser({id: 'tom', ...presence, queueIds, ...tom})],
      queues: [buildQueue({requiredSkills: ['German']})],
    },
  });

  expect(screen.getByText(expected)).toBeVisible();
});
