import type {IvrBranch, IvrIssue, IvrTree, TargetDirectory} from '@domain';

import type {OptionShares} from './hooks/useOptionShares';

/** The part of a node that a sheet edits. An index equal to the option count adds an option. */
export interface EditedField {
  branch: IvrBranch;
  field: IvrIssue['field'];
}

/** What the editor's rows and sheets share. */
export interface EditorModel {
  menuId: string;
  tree: IvrTree;
  branches: IvrBranch[];
  directory: TargetDirectory;
  issues: IvrIssue[];
  shares: OptionShares;
  editTree: (tree: IvrTree) => void;
  openNode: (nodeId: string) => void;
  openField: (field: EditedField) => void;
}
