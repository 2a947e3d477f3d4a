import {diagnosticsCleared, useAppDispatch, useAppSelector} from '@core/store';

/** The events since the app started, newest first. */
export function useDiagnosticsLog() {
  const dispatch = useAppDispatch();
  const entries = useAppSelector(state => state.diagnostics);
  return {entries, clearLog: () => dispatch(diagnosticsCleared())};
}
