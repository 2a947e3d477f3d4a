import {MAX_IVR_DEPTH, MAX_IVR_NODE_COUNT, type IvrErrorCode} from '@domain';

export const ivrErrors: Record<IvrErrorCode, string> = {
  ivrMenuChanged: 'Someone else has changed this menu. Check their version first.',
  ivrMenuLimitReached: 'You can have up to {{limit, number}} phone menus. Delete one first.',
  ivrTooDeep: `Menus can go at most ${MAX_IVR_DEPTH} levels deep.`,
  ivrTooManyNodes: `A phone menu can hold at most ${MAX_IVR_NODE_COUNT} menus.`,
};
