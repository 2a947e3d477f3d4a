import {useEffect, useState} from 'react';

import type {PermissionName, PermissionState} from '@core/permissions';
import {useServices} from '@core/services';

/** The status is null until the system has reported it. */
export function usePermission(name: PermissionName) {
  const {permissions} = useServices();
  const [status, setStatus] = useState<PermissionState | null>(null);

  useEffect(() => {
    const refreshStatus = () => permissions.getStatus(name).then(setStatus);
    void refreshStatus();
    return permissions.subscribeToChanges(refreshStatus);
  }, [name, permissions]);

  /** Shows the system prompt, or opens the settings if the prompt is no longer available. */
  async function requestAccess() {
    await (status === 'blocked'
      ? permissions.openSettings(name)
      : permissions.requestPermission(name));
  }

  return {status, requestAccess};
}
