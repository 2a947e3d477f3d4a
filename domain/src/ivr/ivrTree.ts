import {compact} from 'es-toolkit';

import {
  MAX_IVR_DEPTH,
  MAX_IVR_NODE_COUNT,
  type IvrNode,
  type IvrOption,
  type IvrTarget,
  type IvrTree,
} from './ivrMenu';

/** A node with its position in the tree. */
export interface IvrBranch {
  node: IvrNode;
  /** From the root to the parent. */
  ancestors: IvrNode[];
  /** The index of the parent's option that leads here. Null for the root. */
  optionIndex: number | null;
}

export type IvrLimit = 'ivrTooDeep' | 'ivrTooManyNodes';

export function createIvrNode(id: string, name: string): IvrNode {
  return {id, name, prompt: '', options: [], timeoutTarget: null};
}

export function findIvrNode(tree: IvrTree, nodeId: string): IvrNode | undefined {
  return tree.nodes.find(({id}) => id === nodeId);
}

/**
 * Returns the nodes that options reach, breadth first from the root. The first option that reaches
 * a node is its parent. Any other target that names the node is a link, such as "go back".
 */
export function listIvrBranches(tree: IvrTree): IvrBranch[] {
  const root = findIvrNode(tree, tree.rootNodeId);
  const branches: IvrBranch[] = root ? [{node: root, ancestors: [], optionIndex: null}] : [];
  // The loop also visits the branches that it appends.
  for (const {node: parent, ancestors} of branches) {
    parent.options.forEach(({target}, optionIndex) => {
      const node = target?.type === 'node' ? findIvrNode(tree, target.id) : undefined;
      if (node && !branches.some(branch => branch.node === node)) {
        branches.push({node, ancestors: [...ancestors, parent], optionIndex});
      }
    });
  }
  return branches;
}

/** Returns the branches whose parent is nodeId. */
export function listChildBranches(branches: IvrBranch[], nodeId: string): IvrBranch[] {
  return branches.filter(({ancestors}) => ancestors.at(-1)?.id === nodeId);
}

export function listIvrTargets({nodes}: IvrTree): IvrTarget[] {
  return nodes.flatMap(({options, timeoutTarget}) =>
    compact([...options.map(({target}) => target), timeoutTarget]),
  );
}

export function getExceededIvrLimit(tree: IvrTree): IvrLimit | null {
  if (tree.nodes.length > MAX_IVR_NODE_COUNT) {
    return 'ivrTooManyNodes';
  }
  const isTooDeep = listIvrBranches(tree).some(({ancestors}) => ancestors.length >= MAX_IVR_DEPTH);
  return isTooDeep ? 'ivrTooDeep' : null;
}

/** Returns tree with the change applied, without the nodes that no option reaches any more. */
export function updateIvrNode(tree: IvrTree, nodeId: string, change: Partial<IvrNode>): IvrTree {
  const nodes = tree.nodes.map(node => (node.id === nodeId ? {...node, ...change} : node));
  return {...tree, nodes: listIvrBranches({...tree, nodes}).map(({node}) => node)};
}

/**
 * Replaces the node's option at optionIndex, or appends one if optionIndex is the option count.
 * newNode joins the tree if the option targets it.
 */
export function setIvrOption(
  tree: IvrTree,
  node: IvrNode,
  optionIndex: number,
  option: IvrOption,
  newNode?: IvrNode,
): IvrTree {
  const options = [...node.options];
  options[optionIndex] = option;
  return updateIvrNode({...tree, nodes: compact([...tree.nodes, newNode])}, node.id, {options});
}

export function removeIvrOption(tree: IvrTree, node: IvrNode, optionIndex: number): IvrTree {
  const options = node.options.filter((_option, index) => index !== optionIndex);
  return updateIvrNode(tree, node.id, {options});
}
