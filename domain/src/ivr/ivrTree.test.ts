import {buildNestedIvrTree} from '@dev/builders/ivr';

import {
  createIvrNode,
  getExceededIvrLimit,
  listIvrBranches,
  removeIvrOption,
  setIvrOption,
} from './ivrTree';

it.each([
  {nodeCount: 5, childCount: 1, expected: null},
  {nodeCount: 6, childCount: 1, expected: 'ivrTooDeep'},
  {nodeCount: 50, childCount: 9, expected: null},
  {nodeCount: 51, childCount: 9, expected: 'ivrTooManyNodes'},
])('reports $expected for $nodeCount nodes with $childCount children each', testCase => {
  const tree = buildNestedIvrTree(testCase.nodeCount, testCase.childCount);

  expect(getExceededIvrLimit(tree)).toBe(testCase.expected);
});

it('does not count a link to an ancestor as a level', () => {
  const tree = buildNestedIvrTree(5, 1);

  const linkedTree = setIvrOption(tree, tree.nodes[4], 0, {
    digit: '*',
    target: {type: 'node', id: 'node0'},
  });

  expect(listIvrBranches(linkedTree).map(({ancestors}) => ancestors.length)).toEqual([
    0, 1, 2, 3, 4,
  ]);
});

it('removes the nodes below a removed option', () => {
  const tree = buildNestedIvrTree(5, 2);

  const {nodes} = removeIvrOption(tree, tree.nodes[0], 0);

  expect(nodes.map(({id}) => id)).toEqual(['node0', 'node2']);
});

it('adds the new node that an option targets', () => {
  const tree = buildNestedIvrTree(1, 1);
  const option = {digit: '1', target: {type: 'node', id: 'billing'}} as const;

  const {nodes} = setIvrOption(tree, tree.nodes[0], 0, option, createIvrNode('billing', 'Billing'));

  expect(nodes.map(({id}) => id)).toEqual(['node0', 'billing']);
});
