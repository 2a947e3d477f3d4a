import {createIvrMenu, saveIvrDraft} from '@functions/ivr';

import {buildIvrNode, buildIvrTree} from '../../builders/calls';
import {SUPPORT_QUEUE} from '../northwind/queues';
import type {SeedContext} from '../SeedContext';

const HOLIDAY_MENU_ID = 'holiday';

const HOLIDAY_ROOT_NODE = buildIvrNode({
  name: 'Holiday menu',
  prompt:
    'We are closed for the holidays. For urgent support press 1, to leave a message 2, for our opening hours 3.',
  options: [
    {digit: '1', target: {type: 'queue', id: SUPPORT_QUEUE.id, skill: 'Technical'}},
    {digit: '2', target: {type: 'voicemail'}},
    {digit: '3', target: {type: 'message', text: 'We reopen at 8 on the second of January.'}},
  ],
});

export async function seedDraftMenu(context: SeedContext): Promise<void> {
  const menuId = HOLIDAY_MENU_ID;
  await createIvrMenu(context, {menuId, name: HOLIDAY_ROOT_NODE.name});
  await saveIvrDraft(context, {menuId, revision: 1, draft: buildIvrTree(HOLIDAY_ROOT_NODE)});
}
