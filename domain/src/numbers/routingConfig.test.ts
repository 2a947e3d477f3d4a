import {buildIvrMenu, buildIvrNode, buildIvrTree, buildIvrVersion} from '@dev/builders/calls';
import {buildPhoneNumber, buildQueue} from '@dev/builders/workspace';

import {listTargetUsages, type RoutingConfig} from './routingConfig';
import {ALWAYS_OPEN_HOURS} from '../businessHours';

const MAYA = {type: 'user', id: 'maya'} as const;
const EMPTY_CONFIG = {numbers: [], queues: [], menus: [], publishedVersions: []};
const MENU_TO_MAYA = buildIvrMenu({draft: buildIvrTree(buildIvrNode({timeoutTarget: MAYA}))});

it.each<[string, Partial<RoutingConfig>, string]>([
  ['assignedTo', {numbers: [buildPhoneNumber({assignedTo: MAYA})]}, '+44 20 7946 0100'],
  [
    'closedTarget',
    {numbers: [buildPhoneNumber({businessHours: {...ALWAYS_OPEN_HOURS, closedTarget: MAYA}})]},
    '+44 20 7946 0100',
  ],
  ['overflowTarget', {queues: [buildQueue({overflowTarget: MAYA})]}, 'Support'],
  ['a draft', {menus: [MENU_TO_MAYA]}, 'Main menu'],
  [
    'a published version',
    {menus: [buildIvrMenu()], publishedVersions: [buildIvrVersion(MENU_TO_MAYA)]},
    'Main menu',
  ],
])('names a usage in %s', (_location, config, expected) => {
  expect(listTargetUsages(MAYA, {...EMPTY_CONFIG, ...config})).toEqual([expected]);
});

it('ignores a target of another type with the same id', () => {
  const config = {...EMPTY_CONFIG, menus: [MENU_TO_MAYA]};

  expect(listTargetUsages({type: 'queue', id: 'maya'}, config)).toEqual([]);
});

it('ignores a menu that targets itself', () => {
  const reference = {type: 'ivr', id: 'main'} as const;
  const menu = buildIvrMenu({draft: buildIvrTree(buildIvrNode({timeoutTarget: reference}))});

  expect(listTargetUsages(reference, {...EMPTY_CONFIG, menus: [menu]})).toEqual([]);
});
