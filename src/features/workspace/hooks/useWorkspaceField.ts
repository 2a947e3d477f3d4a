import {useOptimisticValue, useSendCommand} from '@core/data';
import {useWorkspace, useWorkspaceSettings} from '@core/workspace';
import type {WorkspaceFields} from '@domain';

/** A field that saves on change. */
export function useWorkspaceField<Name extends keyof WorkspaceFields>(name: Name) {
  const fields: WorkspaceFields = {...useWorkspace(), ...useWorkspaceSettings()};
  const sendCommand = useSendCommand();
  return useOptimisticValue(fields[name], value => sendCommand('updateWorkspace', {[name]: value}));
}
