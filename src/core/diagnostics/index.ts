export type {DiagnosticEntry} from '@core/store';

export * from './useDiagnosticsLog';
