import {useMemo, useState, type PropsWithChildren} from 'react';

import {
  OverlayActionsContext,
  OverlayStateContext,
  type ConfirmRequest,
  type ToastContent,
} from './overlayContexts';
import {OverlayHost} from './OverlayHost';

export function OverlayProvider({children}: PropsWithChildren) {
  const [confirmRequests, setConfirmRequests] = useState<ConfirmRequest[]>([]);
  const [toast, setToast] = useState<ToastContent | null>(null);
  const [hostIds, setHostIds] = useState<string[]>([]);
  const actions = useMemo(() => ({setConfirmRequests, setToast, setHostIds}), []);
  return (
    <OverlayActionsContext value={actions}>
      <OverlayStateContext value={{confirmRequests, toast, hostIds}}>
        {children}
        <OverlayHost />
      </OverlayStateContext>
    </OverlayActionsContext>
  );
}
