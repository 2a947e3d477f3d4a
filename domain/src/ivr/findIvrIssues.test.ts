import {buildIvrMenu, buildIvrNode, buildIvrTree, buildIvrVersion} from '@dev/builders/calls';
import {buildQueue} from '@dev/builders/workspace';

import {findIvrIssues} from './findIvrIssues';
import type {IvrMenu, IvrNode, IvrTarget} from './ivrMenu';

function findIssues(nodes: Partial<IvrNode>[], menus: IvrMenu[] = []) {
  const draft = {menuId: 'main', tree: buildIvrTree(...nodes.map(buildIvrNode))};
  const directory = {menus, queues: [buildQueue()], users: []};
  return findIvrIssues(draft, directory, menus.map(buildIvrVersion));
}

it('accepts a menu with only the required fields', () => {
  expect(findIssues([{options: [], timeoutTarget: null}])).toEqual([]);
});

it('reports an empty prompt on its nested node', () => {
  const issues = findIssues([
    {options: [{digit: '1', target: {type: 'node', id: 'billing'}}]},
    {id: 'billing', prompt: ''},
  ]);

  expect(issues).toEqual([{code: 'emptyPrompt', nodeId: 'billing', field: 'prompt'}]);
});

it('reports a duplicate digit on both options', () => {
  const option = {digit: '1', target: {type: 'voicemail'}} as const;

  expect(findIssues([{options: [option, option]}])).toEqual([
    {code: 'duplicateDigit', nodeId: 'root', field: 0},
    {code: 'duplicateDigit', nodeId: 'root', field: 1},
  ]);
});

it.each<IvrTarget | null>([
  null,
  {type: 'queue', id: 'deleted'},
  {type: 'user', id: 'deleted'},
  {type: 'ivr', id: 'deleted'},
  {type: 'node', id: 'deleted'},
])('reports the missing option target %j', target => {
  expect(findIssues([{options: [{digit: '1', target}]}])).toEqual([
    {code: 'targetMissing', nodeId: 'root', field: 0},
  ]);
});

it('reports a timeoutTarget that names an unpublished menu', () => {
  const menu = buildIvrMenu({id: 'night', publishedRevision: null});

  expect(findIssues([{timeoutTarget: {type: 'ivr', id: 'night'}}], [menu])).toEqual([
    {code: 'targetUnpublished', nodeId: 'root', field: 'timeoutTarget'},
  ]);
});

it('reports a timeout loop on each of its nodes', () => {
  const target = {type: 'node', id: 'billing'} as const;

  const issues = findIssues([
    {options: [{digit: '1', target}], timeoutTarget: target},
    {id: 'billing', timeoutTarget: {type: 'node', id: 'root'}},
  ]);

  expect(issues).toEqual([
    {code: 'timeoutLoop', nodeId: 'root', field: 'timeoutTarget'},
    {code: 'timeoutLoop', nodeId: 'billing', field: 'timeoutTarget'},
  ]);
});

it('reports a timeout loop through another published menu', () => {
  const draft = buildIvrTree(buildIvrNode({timeoutTarget: {type: 'ivr', id: 'main'}}));
  const menus = [buildIvrMenu(), buildIvrMenu({id: 'night', draft})];

  expect(findIssues([{timeoutTarget: {type: 'ivr', id: 'night'}}], menus)).toEqual([
    {code: 'timeoutLoop', nodeId: 'root', field: 'timeoutTarget'},
  ]);
});

it('accepts a timeout that returns to a parent whose timeout exits', () => {
  const issues = findIssues([
    {options: [{digit: '1', target: {type: 'node', id: 'billing'}}]},
    {id: 'billing', timeoutTarget: {type: 'node', id: 'root'}},
  ]);

  expect(issues).toEqual([]);
});
