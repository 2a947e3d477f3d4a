import {runReconcileSteps, type ServerFeature} from '../server';
import {createWorkspace} from './createWorkspace';
import {deleteWorkspace} from './deleteWorkspace';
import {deleteDueRecordings} from './recordingDeletions';
import {saveDisposition, updateWorkspace} from './updateWorkspace';

export const workspaceFeature: ServerFeature = {
  commandHandlers: {createWorkspace, updateWorkspace, saveDisposition, deleteWorkspace},
  reconcileState: context => runReconcileSteps(context, [deleteDueRecordings]),
};
