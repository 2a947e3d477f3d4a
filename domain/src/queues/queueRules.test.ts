import {buildUser} from '@dev/builders/workspace';

import {getStaffingProblem, listSkills} from './queueRules';

const USERS = [
  buildUser({id: 'maya', skills: ['German']}),
  buildUser({id: 'tom', skills: ['billing', 'french']}),
  buildUser({id: 'ben', skills: ['german', 'French']}),
];

it.each([
  [[], 'noMembers'],
  [['maya', 'tom'], 'noSkilledMember'],
  [['ben'], null],
])('checks that one of members %j has every required skill', (memberIds, expected) => {
  expect(getStaffingProblem({memberIds, requiredSkills: ['German', 'French']}, USERS)).toBe(
    expected,
  );
});

it('lists each skill once, ignoring letter case', () => {
  expect(listSkills(USERS)).toEqual(['billing', 'french', 'German']);
});
