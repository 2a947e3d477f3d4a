import {buildIvrNode, buildIvrTree} from '@dev/builders/calls';

import {startIvr, stepIvr} from './stepIvr';

const TREE = buildIvrTree(
  buildIvrNode({
    options: [
      {digit: '1', target: {type: 'queue', id: 'sales'}},
      {digit: '2', target: {type: 'node', id: 'billing'}},
      {digit: '3', target: null},
    ],
  }),
  buildIvrNode({id: 'billing', timeoutTarget: {type: 'user', id: 'maya'}}),
);

it('starts at the root node', () => {
  expect(startIvr(TREE)).toMatchObject({
    type: 'prompt',
    position: {nodeId: 'root', failureCount: 0},
  });
});

describe('stepIvr', () => {
  it('exits to the target of a digit', () => {
    const {action} = stepIvr(TREE, {nodeId: 'root', failureCount: 0}, '1');

    expect(action).toEqual({type: 'exit', target: {type: 'queue', id: 'sales'}});
  });

  it('resets failureCount in a nested node', () => {
    const {action} = stepIvr(TREE, {nodeId: 'root', failureCount: 2}, '2');

    expect(action).toMatchObject({position: {nodeId: 'billing', failureCount: 0}});
  });

  it.each([null, '9', '3'])('repeats the prompt for digit %s', digit => {
    expect(stepIvr(TREE, {nodeId: 'root', failureCount: 0}, digit)).toMatchObject({
      result: 'repeated',
      action: {position: {nodeId: 'root', failureCount: 1}},
    });
  });

  it.each([
    ['billing', {type: 'user', id: 'maya'}],
    ['root', {type: 'voicemail'}],
  ])('exits node %s to %j on the third failure', (nodeId, target) => {
    expect(stepIvr(TREE, {nodeId, failureCount: 2}, null)).toMatchObject({
      result: 'timedOut',
      action: {target},
    });
  });
});
