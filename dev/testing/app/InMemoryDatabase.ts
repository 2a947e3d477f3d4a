import {cloneDeep, isEqual, mapValues} from 'es-toolkit';

import {
  SERVER_TIMESTAMP,
  type Database,
  type DocumentFields,
  type Snapshot,
  type SnapshotObserver,
  type UntypedQuery,
} from '@core/backend';
import {ClientError} from '@core/errors';
import {Emitter, type Unsubscribe} from '@core/observable';

import {recordQueryIndex} from './recordQueryIndex';
import {runQuery} from './runQuery';

function findError(errorsByPathPrefix: Map<string, Error | null>, path: string) {
  return [...errorsByPathPrefix].find(([prefix]) => `${path}/`.startsWith(`${prefix}/`))?.[1];
}

/** Evaluates queries as Firestore does. It enforces neither rules nor indexes. */
export class InMemoryDatabase implements Database {
  private readonly documents = new Map<string, DocumentFields>();
  private readonly readErrors = new Map<string, Error | null>();
  private readonly writeErrors = new Map<string, Error | null>();
  private readonly changes = new Emitter();
  private isConnected = true;
  private createdIdCount = 0;

  subscribeToDocument(path: string, observer: SnapshotObserver<DocumentFields | null>) {
    return this.subscribeToData(path, () => this.readDocument(path), null, observer);
  }

  subscribeToQuery(
    path: string,
    query: UntypedQuery,
    observer: SnapshotObserver<DocumentFields[]>,
  ) {
    return this.subscribeToData(path, () => this.readDocuments(path, query), [], observer);
  }

  async getDocument(path: string) {
    this.assertReadable(path);
    return this.readDocument(path);
  }

  async getDocuments(path: string, query: UntypedQuery) {
    this.assertReadable(path);
    return this.readDocuments(path, query);
  }

  async setDocument(path: string, fields: DocumentFields) {
    this.assertWritable(path);
    this.storeDocument(path, fields);
  }

  async updateDocument(path: string, fields: DocumentFields) {
    const document = this.readDocument(path);
    if (!document) {
      throw new ClientError('notFound', `No document exists at ${path}`);
    }
    await this.setDocument(path, {...document, ...fields});
  }

  async deleteDocument(path: string) {
    this.assertWritable(path);
    this.storeDocument(path, null);
  }

  createDocumentId() {
    this.createdIdCount += 1;
    return `generated-${this.createdIdCount}`;
  }

  readDocument(path: string): DocumentFields | null {
    return this.documents.get(path) ?? null;
  }

  readDocuments(path: string, query: UntypedQuery): DocumentFields[] {
    recordQueryIndex(path, query);
    const entries = [...this.documents].filter(([key]) => key.replace(/\/[^/]+$/, '') === path);
    return runQuery(
      entries.map(([, document]) => document),
      query,
    );
  }

  /** Null fields delete the document. */
  storeDocument(path: string, fields: object | null): void {
    if (fields) {
      const resolveValue = (value: unknown) => (value === SERVER_TIMESTAMP ? Date.now() : value);
      this.documents.set(path, mapValues(cloneDeep(fields), resolveValue));
    } else {
      this.documents.delete(path);
    }
    this.changes.emit();
  }

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.changes.emit();
  }

  setReadError(pathPrefix: string, error: Error | null): void {
    this.readErrors.set(pathPrefix, error);
    this.changes.emit();
  }

  setWriteError(pathPrefix: string, error: Error | null): void {
    this.writeErrors.set(pathPrefix, error);
  }

  private assertReadable(path: string): void {
    const error = this.isConnected
      ? findError(this.readErrors, path)
      : new ClientError('offline', `Cannot read ${path} while disconnected`);
    if (error) {
      throw error;
    }
  }

  private assertWritable(path: string): void {
    const error = findError(this.writeErrors, path);
    if (error) {
      throw error;
    }
  }

  /** While disconnected, a listener keeps its last data and a new one receives emptyData. */
  private subscribeToData<Data>(
    path: string,
    readData: () => Data,
    emptyData: Data,
    observer: SnapshotObserver<Data>,
  ): Unsubscribe {
    let lastSnapshot: Snapshot<Data> | undefined;
    const emitSnapshot = () => {
      const error = findError(this.readErrors, path);
      if (error) {
        unsubscribe();
        return observer.onError(error);
      }
      const data = this.isConnected ? readData() : (lastSnapshot?.data ?? emptyData);
      const snapshot = {data, isFromCache: !this.isConnected};
      if (!isEqual(snapshot, lastSnapshot)) {
        lastSnapshot = snapshot;
        observer.onSnapshot(snapshot);
      }
    };
    const unsubscribe = this.changes.subscribe(emitSnapshot);
    emitSnapshot();
    return unsubscribe;
  }
}
