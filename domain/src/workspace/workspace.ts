import type {EpochMs} from '../common';
import type {CountryCode} from '../phone';

/** Stored at workspaces/{id}. */
export interface Workspace {
  id: string;
  name: string;
  timezone: string;
  createdAt: EpochMs;
}

export interface Disposition {
  id: string;
  label: string;
  isConversion: boolean;
  /** An archived disposition is no longer offered, but still labels past calls. */
  isArchived: boolean;
}

/** Recorded when wrap-up times out. */
export const NO_DISPOSITION_ID = 'none';
/** Saving this disposition sets doNotCall on the customer's number. */
export const DO_NOT_CALL_DISPOSITION_ID = 'doNotCall';

/** Minutes after local midnight: startMinute is inclusive and endMinute is exclusive. */
export interface DailyWindow {
  startMinute: number;
  endMinute: number;
}

export const DEFAULT_SEND_WINDOW: DailyWindow = {startMinute: 8 * 60, endMinute: 20 * 60};

/** The id of the only document in the settings and plan collections. */
export const CURRENT_DOCUMENT_ID = 'current';

export interface WorkspaceSettings {
  defaultNumberId: string | null;
  /** Interprets numbers that are entered in national form. */
  defaultCountry: CountryCode;
  dispositions: Disposition[];
  blockedCountries: CountryCode[];
  sendWindow: DailyWindow;
  helpText: string;
  recording: {isEnabled: boolean; playsNotice: boolean};
}

export function buildDefaultHelpText(workspaceName: string): string {
  return `${workspaceName}: reply here or call this number for help. Reply STOP to opt out.`;
}

export function buildDefaultSettings(
  workspaceName: string,
  defaultCountry: CountryCode,
): WorkspaceSettings {
  return {
    defaultNumberId: null,
    defaultCountry,
    dispositions: [
      {id: 'resolved', label: 'Resolved'},
      {id: 'sale', label: 'Sale', isConversion: true},
      {id: 'followUp', label: 'Follow-up'},
      {id: 'notInterested', label: 'Not interested'},
      {id: 'wrongNumber', label: 'Wrong number'},
      {id: DO_NOT_CALL_DISPOSITION_ID, label: 'Do not call'},
    ].map(disposition => ({isConversion: false, isArchived: false, ...disposition})),
    blockedCountries: [],
    sendWindow: DEFAULT_SEND_WINDOW,
    helpText: buildDefaultHelpText(workspaceName),
    recording: {isEnabled: true, playsNotice: true},
  };
}
