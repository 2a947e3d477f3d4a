import {sortBy} from 'es-toolkit';

import {
  DEFAULT_IVR_TARGET,
  findIvrNode,
  IVR_DIGITS,
  listChildBranches,
  type IvrBranch,
  type IvrIssue,
  type IvrNode,
  type IvrOption,
  type IvrTarget,
} from '@domain';
import {
  describeTarget,
  formatFallbackTarget,
  TARGET_STYLES,
  type TargetDescription,
} from '@features/routeTargets';
import {i18n} from '@shared/i18n';
import {joinDetails} from '@shared/utils';

import type {EditorModel} from './EditorModel';

export interface OptionEntry {
  option: IvrOption;
  optionIndex: number;
  /** Set if the option leads to a nested node. */
  child: IvrBranch | undefined;
  description: TargetDescription;
}

function describeChildNode({name, options}: IvrNode): TargetDescription {
  const optionCount = i18n.t('ivr.optionCount', {count: options.length});
  const subtitle = joinDetails(i18n.t('routeTargets.types.ivr'), optionCount);
  return {...TARGET_STYLES.ivr, title: name, subtitle};
}

function describeIvrTarget(
  {tree, directory}: EditorModel,
  node: IvrNode,
  target: IvrTarget | null,
): TargetDescription {
  if (target && target.type !== 'node') {
    return describeTarget(target, directory);
  }
  const linkedNode = target && findIvrNode(tree, target.id);
  if (!linkedNode) {
    return {
      icon: 'help-circle-outline',
      tone: 'danger',
      isMissing: true,
      title: i18n.t('ivr.editor.noTarget'),
      subtitle: i18n.t('routeTargets.placeholder'),
    };
  }
  const isRepeat = linkedNode.id === node.id;
  return {
    icon: isRepeat ? 'repeat' : 'arrow-u-left-top',
    tone: 'neutral',
    title: isRepeat ? i18n.t('ivr.option.repeat') : linkedNode.name,
    subtitle: i18n.t(isRepeat ? 'ivr.option.repeatDetail' : 'ivr.option.backDetail'),
  };
}

/** Returns the node's options in keypad order. */
export function listOptionEntries(model: EditorModel, node: IvrNode): OptionEntry[] {
  const children = listChildBranches(model.branches, node.id);
  const entries = node.options.map((option, optionIndex) => {
    const child = children.find(branch => branch.optionIndex === optionIndex);
    const description = child
      ? describeChildNode(child.node)
      : describeIvrTarget(model, node, option.target);
    return {option, optionIndex, child, description};
  });
  return sortBy(entries, [({option}) => IVR_DIGITS.indexOf(option.digit)]);
}

export function describeTimeout(model: EditorModel, node: IvrNode): TargetDescription {
  const target = node.timeoutTarget ?? DEFAULT_IVR_TARGET;
  const description = describeIvrTarget(model, node, target);
  const nextStep = formatFallbackTarget(target, description);
  return {
    ...description,
    title: i18n.t('ivr.timeout.title'),
    subtitle: i18n.t('ivr.timeout.summary', {nextStep}),
  };
}

export function listIssueTexts(
  issues: IvrIssue[],
  nodeId: string,
  field: IvrIssue['field'],
): string[] {
  return issues
    .filter(issue => issue.nodeId === nodeId && issue.field === field)
    .map(({code}) => i18n.t(`ivr.issues.${code}`));
}
