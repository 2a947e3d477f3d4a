import type {IvrNode, IvrTarget, IvrTree, IvrVersion} from './ivrMenu';
import {findIvrNode} from './ivrTree';
import {getTargetProblem, type TargetDirectory, type TargetProblem} from '../numbers/routingConfig';

export type IvrIssueCode = 'emptyPrompt' | 'duplicateDigit' | 'timeoutLoop' | TargetProblem;

export interface IvrIssue {
  code: IvrIssueCode;
  nodeId: string;
  /** A number is the index of an option. */
  field: 'prompt' | 'timeoutTarget' | number;
}

type MenuTree = Pick<IvrVersion, 'menuId' | 'tree'>;

interface NodeLocation {
  tree: IvrTree;
  node: IvrNode;
}

/** Returns the node that a silent caller reaches next, or null if they leave the menus. */
function followTimeout({tree, node}: NodeLocation, menus: MenuTree[]): NodeLocation | null {
  const target = node.timeoutTarget;
  if (target?.type === 'node') {
    const nextNode = findIvrNode(tree, target.id);
    return nextNode ? {tree, node: nextNode} : null;
  }
  const menu = target?.type === 'ivr' && menus.find(({menuId}) => menuId === target.id);
  const rootNode = menu && findIvrNode(menu.tree, menu.tree.rootNodeId);
  return rootNode ? {tree: menu.tree, node: rootNode} : null;
}

function isInTimeoutLoop(start: NodeLocation, menus: MenuTree[]): boolean {
  const visitedNodes = new Set<IvrNode>();
  let location = followTimeout(start, menus);
  while (location && !visitedNodes.has(location.node)) {
    visitedNodes.add(location.node);
    location = followTimeout(location, menus);
  }
  return visitedNodes.has(start.node);
}

/**
 * Returns every reason not to publish the draft. A timeout loop may pass through the menus in
 * publishedVersions, where the draft takes the place of its own published version.
 */
export function findIvrIssues(
  draft: MenuTree,
  directory: TargetDirectory,
  publishedVersions: MenuTree[] = [],
): IvrIssue[] {
  const {tree} = draft;
  const menus = [draft, ...publishedVersions];

  function getProblem(target: IvrTarget | null): TargetProblem | null {
    if (target?.type === 'node') {
      return findIvrNode(tree, target.id) ? null : 'targetMissing';
    }
    return target ? getTargetProblem(target, directory) : 'targetMissing';
  }

  return tree.nodes.flatMap(node => {
    const issues: IvrIssue[] = [];
    const reportIssue = (field: IvrIssue['field'], code: IvrIssueCode | false | null) =>
      code && issues.push({code, nodeId: node.id, field});

    reportIssue('prompt', node.prompt === '' && 'emptyPrompt');
    node.options.forEach(({digit, target}, index) => {
      const isDuplicate = node.options.filter(option => option.digit === digit).length > 1;
      reportIssue(index, isDuplicate && 'duplicateDigit');
      reportIssue(index, getProblem(target));
    });
    reportIssue('timeoutTarget', node.timeoutTarget && getProblem(node.timeoutTarget));
    reportIssue('timeoutTarget', isInTimeoutLoop({tree, node}, menus) && 'timeoutLoop');
    return issues;
  });
}
