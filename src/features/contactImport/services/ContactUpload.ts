import {chunk, range} from 'es-toolkit';

import {IMPORT_CHUNK_ROW_COUNT, sumUpsertCounts, type ContactRow, type UpsertCounts} from '@domain';

import type {TaskOptions} from './runStepsInSlices';

const CONCURRENT_REQUEST_COUNT = 2;

/** Sends contacts in chunks. After a failure or an abort, it sends only the unconfirmed chunks. */
export class ContactUpload {
  private readonly pendingChunks: ContactRow[][];
  private readonly chunkCounts: UpsertCounts[] = [];
  private savedCount = 0;

  constructor(
    private readonly contacts: ContactRow[],
    private readonly sendChunk: (rows: ContactRow[]) => Promise<UpsertCounts>,
  ) {
    this.pendingChunks = chunk(contacts, IMPORT_CHUNK_ROW_COUNT);
  }

  /** Resolves to null if signal stopped it early. Settles only once no request is in flight. */
  async sendPendingChunks({signal, onProgress}: TaskOptions): Promise<UpsertCounts | null> {
    const errors: unknown[] = [];
    const takeChunk = () =>
      signal.aborted || errors.length > 0 ? undefined : this.pendingChunks.shift();

    const runWorker = async () => {
      for (let rows = takeChunk(); rows; rows = takeChunk()) {
        try {
          this.chunkCounts.push(await this.sendChunk(rows));
          this.savedCount += rows.length;
          onProgress(this.savedCount / this.contacts.length);
        } catch (error) {
          this.pendingChunks.unshift(rows);
          errors.push(error);
        }
      }
    };

    await Promise.all(range(CONCURRENT_REQUEST_COUNT).map(runWorker));
    if (errors.length > 0) {
      throw errors[0];
    }
    return this.pendingChunks.length === 0 ? sumUpsertCounts(this.chunkCounts) : null;
  }
}
