import {createContext, useContext, type Dispatch, type SetStateAction} from 'react';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Defaults to "Cancel". Null leaves only the confirm button. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

export interface ConfirmRequest {
  options: ConfirmOptions;
  resolve: (isConfirmed: boolean) => void;
}

export interface ToastContent {
  type: 'success' | 'info' | 'error';
  message: string;
}

interface OverlayState {
  confirmRequests: ConfirmRequest[];
  toast: ToastContent | null;
  /** Mounted OverlayHosts, in mount order. */
  hostIds: string[];
}

interface OverlayActions {
  setConfirmRequests: Dispatch<SetStateAction<ConfirmRequest[]>>;
  setToast: (toast: ToastContent | null) => void;
  setHostIds: Dispatch<SetStateAction<string[]>>;
}

export const OverlayStateContext = createContext<OverlayState>({
  confirmRequests: [],
  toast: null,
  hostIds: [],
});

export const OverlayActionsContext = createContext<OverlayActions | null>(null);

export function useOverlayActions(): OverlayActions {
  const actions = useContext(OverlayActionsContext);
  if (!actions) {
    throw new Error('useOverlayActions requires a UiProvider ancestor');
  }
  return actions;
}
