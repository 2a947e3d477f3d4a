import {buildIvrTree} from '@dev/builders/calls';

import {simulateIvr} from './simulateIvr';

it('reaches voicemail after three failed inputs', () => {
  const {action} = simulateIvr(buildIvrTree(), [null, '9', null]);

  expect(action).toEqual({type: 'exit', target: {type: 'voicemail'}});
});

it('ignores inputs after the caller has left the menu', () => {
  const {steps} = simulateIvr(buildIvrTree(), ['1', '2']);

  expect(steps.map(({digit}) => digit)).toEqual(['1']);
});
