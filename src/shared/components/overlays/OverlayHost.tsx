import {last, without} from 'es-toolkit';
import {useContext, useEffect, useId} from 'react';

import {Dialog} from './Dialog';
import {OverlayStateContext, useOverlayActions} from './overlayContexts';
import {Toast} from './Toast';

/**
 * Renders the confirm dialog and the toast if this is the most recently mounted host. Every open
 * Sheet has a host, because iOS presents a modal only from the topmost one. A closing sheet sets
 * isSuspended, which defers the overlays until its modal is gone.
 */
export function OverlayHost({isSuspended}: {isSuspended?: boolean}) {
  const hostId = useId();
  const {setHostIds} = useOverlayActions();
  const {confirmRequests, toast, hostIds} = useContext(OverlayStateContext);

  useEffect(() => {
    setHostIds(ids => [...ids, hostId]);
    return () => setHostIds(ids => without(ids, hostId));
  }, [hostId, setHostIds]);

  if (isSuspended || last(hostIds) !== hostId) {
    return null;
  }
  const [request] = confirmRequests;
  return (
    <>
      {toast && <Toast content={toast} />}
      {request && (
        <Dialog
          {...request.options}
          onConfirm={() => request.resolve(true)}
          onCancel={() => request.resolve(false)}
        />
      )}
    </>
  );
}
