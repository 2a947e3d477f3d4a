import {compact} from 'es-toolkit';

import type {DeviceDetails} from '@core/device';
import type {DiagnosticEntry} from '@core/diagnostics';

/** Omits details.name, which often contains the owner's name. */
export function formatDiagnosticsReport(
  details: DeviceDetails,
  entries: DiagnosticEntry[],
): string {
  const {appVersion, buildNumber, model, systemName, systemVersion} = details;
  const header = `Dialtide ${appVersion} (${buildNumber}), ${model}, ${systemName} ${systemVersion}`;
  const lines = entries.map(({at, type, subject, errorCode}) =>
    compact([new Date(at).toISOString(), type, subject, errorCode]).join(' '),
  );
  return [header, ...lines].join('\n');
}
