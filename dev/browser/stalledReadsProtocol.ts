import type {CollectionName, CommandName} from '@domain';

/** The URL parameter of the preview that holds StalledReads as JSON. */
export const STALLED_READS_PARAMETER = 'stalledReads';

/** The reads that stay pending until window.failStalledReads is called. */
export interface StalledReads {
  queries?: CollectionName[];
  documents?: CollectionName[];
  commands?: CommandName[];
}

declare global {
  interface Window {
    failStalledReads(): void;
  }
}
