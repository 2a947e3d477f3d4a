import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';

import {listIvrBranches} from '@domain';
import {useConfirmDiscard} from '@shared/components';

import type {IvrDraft} from './useIvrDraft';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * Tracks which node the editor shows. Going back from a nested node shows its parent. Leaving the
 * screen first waits for the draft to be saved, and asks if that fails.
 */
export function useBranchNavigation({tree, autosaver, isSaving, saveError}: IvrDraft) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const [nodeId, openNode] = useState(tree.rootNodeId);
  const branches = listIvrBranches(tree);
  const branch = branches.find(({node}) => node.id === nodeId) ?? branches[0];
  if (!branch) {
    throw new RangeError(`tree.rootNodeId ${tree.rootNodeId} is not a node of the tree`);
  }
  const parent = branch.ancestors.at(-1);

  usePreventRemove(Boolean(parent || isSaving || saveError), async ({data: {action}}) => {
    if (parent && BACK_ACTION_TYPES.includes(action.type)) {
      openNode(parent.id);
    } else if ((await autosaver.saveChanges()) !== null || (await confirmDiscard())) {
      navigation.dispatch(action);
    }
  });

  return {branches, branch, openNode};
}
