import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';

import type {IvrBranch} from '@domain';

import {listIssueTexts, listOptionEntries} from '../describeNode';
import type {EditorModel} from '../EditorModel';
import {TreeRow} from './TreeRow';

interface OptionRowsProps {
  model: EditorModel;
  branch: IvrBranch;
  /** A nested node's own nested nodes are not expanded, so that rows stay readable on a phone. */
  isNested?: boolean;
}

/** Counts the issues at or below child that no visible row shows. */
function countHiddenIssues(model: EditorModel, child: IvrBranch, isExpanded: boolean): number {
  const descendantIds = model.branches
    .filter(({ancestors}) => ancestors.includes(child.node))
    .map(({node}) => node.id);
  return model.issues.filter(({nodeId, field}) =>
    nodeId === child.node.id
      ? !isExpanded || typeof field !== 'number'
      : descendantIds.includes(nodeId),
  ).length;
}

export function OptionRows({model, branch, isNested = false}: OptionRowsProps) {
  const {t} = useTranslation();
  const {node} = branch;
  const entries = listOptionEntries(model, node);

  return entries.map(({option, optionIndex, child, description}, rowIndex) => {
    const count = child ? countHiddenIssues(model, child, !isNested) : 0;
    const hiddenIssueTexts = count > 0 ? [t('ivr.issues.nested', {count})] : [];
    return (
      <Fragment key={optionIndex}>
        <TreeRow
          digit={option.digit}
          description={description}
          share={model.shares.getShare(node.id, option)}
          issueTexts={[...listIssueTexts(model.issues, node.id, optionIndex), ...hiddenIssueTexts]}
          isNested={isNested}
          isLast={isNested && rowIndex === entries.length - 1}
          onPress={() =>
            child ? model.openNode(child.node.id) : model.openField({branch, field: optionIndex})
          }
        />
        {child && !isNested && <OptionRows model={model} branch={child} isNested />}
      </Fragment>
    );
  });
}
