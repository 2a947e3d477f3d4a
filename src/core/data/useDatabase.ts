import {useMemo} from 'react';

import {
  getCollectionPath,
  getDocumentPath,
  useBackend,
  type CollectionQuery,
  type DocumentFields,
  type ReadDocument,
  type WrittenDocument,
} from '@core/backend';
import {convertToAppError, runWithTimeout} from '@core/errors';
import {useServices} from '@core/services';
import {useSession} from '@core/session';
import {assertOnline, diagnosticLogged, useAppDispatch} from '@core/store';
import {SECOND_MS, type CollectionName} from '@domain';

const WRITE_TIMEOUT_MS = 15 * SECOND_MS;

/**
 * One-off reads, and writes to documents that the user owns. A write resolves when the server has
 * committed it. After a timeout it stays queued in Firestore and may still commit.
 */
export interface WorkspaceDatabase {
  getDocument<Name extends CollectionName>(
    name: Name,
    id: string,
  ): Promise<ReadDocument<Name> | null>;
  getDocuments<Name extends CollectionName>(
    name: Name,
    query: CollectionQuery<NoInfer<Name>>,
  ): Promise<ReadDocument<Name>[]>;
  setDocument<Name extends CollectionName>(
    name: Name,
    id: string,
    fields: WrittenDocument<NoInfer<Name>>,
  ): Promise<void>;
  updateDocument<Name extends CollectionName>(
    name: Name,
    id: string,
    fields: Partial<WrittenDocument<NoInfer<Name>>>,
  ): Promise<void>;
  deleteDocument(name: CollectionName, id: string): Promise<void>;
  /** Returns a random id for a new document or an idempotent command. Works offline. */
  createDocumentId(): string;
}

export function useDatabase(): WorkspaceDatabase {
  const {database} = useBackend();
  const services = useServices();
  const {workspaceId} = useSession();
  const dispatch = useAppDispatch();

  return useMemo((): WorkspaceDatabase => {
    async function writeDocument(
      name: CollectionName,
      id: string,
      commitWrite: (path: string) => Promise<void>,
    ) {
      try {
        assertOnline(services, `A write to ${name}`);
        const path = getDocumentPath(workspaceId, name, id);
        await runWithTimeout(() => commitWrite(path), WRITE_TIMEOUT_MS);
      } catch (error) {
        const errorCode = convertToAppError(error).code;
        dispatch(diagnosticLogged({type: 'writeFailed', subject: name, errorCode}));
        throw error;
      }
    }

    return {
      async getDocument(name, id) {
        const fields = await database.getDocument(getDocumentPath(workspaceId, name, id));
        return fields as ReadDocument<typeof name> | null;
      },
      async getDocuments(name, query) {
        const documents = await database.getDocuments(getCollectionPath(workspaceId, name), query);
        return documents as ReadDocument<typeof name>[];
      },
      setDocument: (name, id, fields) =>
        writeDocument(name, id, path => database.setDocument(path, fields as DocumentFields)),
      updateDocument: (name, id, fields) =>
        writeDocument(name, id, path => database.updateDocument(path, fields as DocumentFields)),
      deleteDocument: (name, id) => writeDocument(name, id, path => database.deleteDocument(path)),
      createDocumentId: () => database.createDocumentId(),
    };
  }, [database, dispatch, services, workspaceId]);
}
