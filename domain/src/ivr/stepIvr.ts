import type {IvrNode, IvrTarget, IvrTree} from './ivrMenu';
import {findIvrNode} from './ivrTree';
import type {RouteTarget} from '../routing/routeTarget';

const MAX_IVR_FAILURE_COUNT = 3;

export const DEFAULT_IVR_TARGET: RouteTarget = {type: 'voicemail'};

export interface IvrPosition {
  nodeId: string;
  /** Timeouts and unused digits at this node. */
  failureCount: number;
}

export type IvrAction =
  {type: 'prompt'; node: IvrNode; position: IvrPosition} | {type: 'exit'; target: RouteTarget};

export interface IvrStep {
  /** The node that received the input. */
  node: IvrNode;
  result: 'selected' | 'repeated' | 'timedOut';
  action: IvrAction;
}

function followTarget(tree: IvrTree, target: IvrTarget): IvrAction {
  if (target.type !== 'node') {
    return {type: 'exit', target};
  }
  const node = findIvrNode(tree, target.id);
  return node
    ? {type: 'prompt', node, position: {nodeId: node.id, failureCount: 0}}
    : {type: 'exit', target: DEFAULT_IVR_TARGET};
}

export function startIvr(tree: IvrTree): IvrAction {
  return followTarget(tree, {type: 'node', id: tree.rootNodeId});
}

/** Applies one input at position. A null digit means that the caller pressed nothing in time. */
export function stepIvr(tree: IvrTree, position: IvrPosition, digit: string | null): IvrStep {
  const node = findIvrNode(tree, position.nodeId);
  if (!node) {
    throw new RangeError(`position.nodeId ${position.nodeId} is not a node of the tree`);
  }
  const target = node.options.find(option => option.digit === digit)?.target;
  if (target) {
    return {node, result: 'selected', action: followTarget(tree, target)};
  }
  const failureCount = position.failureCount + 1;
  if (failureCount < MAX_IVR_FAILURE_COUNT) {
    const action: IvrAction = {type: 'prompt', node, position: {nodeId: node.id, failureCount}};
    return {node, result: 'repeated', action};
  }
  const timeoutTarget = node.timeoutTarget ?? DEFAULT_IVR_TARGET;
  return {node, result: 'timedOut', action: followTarget(tree, timeoutTarget)};
}
