import {useState} from 'react';

import {useCommand} from '@core/data';
import {useWorkspace, useWorkspaceSettings} from '@core/workspace';
import type {WorkspaceFields} from '@domain';

/** A field that saves on change. While it saves, value is the requested one. */
export function useWorkspaceField<Name extends keyof WorkspaceFields>(name: Name) {
  const fields: WorkspaceFields = {...useWorkspace(), ...useWorkspaceSettings()};
  const {execute, isPending} = useCommand('updateWorkspace');
  const [requestedValue, setRequestedValue] = useState(fields[name]);

  function saveValue(value: WorkspaceFields[Name]) {
    setRequestedValue(value);
    void execute({[name]: value});
  }

  return {
    value: isPending ? requestedValue : fields[name],
    isDisabled: isPending,
    onChange: saveValue,
  };
}
