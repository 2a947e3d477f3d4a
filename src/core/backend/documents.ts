import type {CollectionName, EpochMs, WorkspaceCollections} from '@domain';

/** As the value of a top-level field in a write, stores the server's commit time. */
export const SERVER_TIMESTAMP = Symbol('serverTimestamp');

type ReplaceTimestamp<Value, Replacement> = Value extends {toMillis(): EpochMs}
  ? Replacement
  : Value;

type ReplaceTimestamps<Fields, Replacement> = {
  [Field in keyof Fields]: ReplaceTimestamp<Fields[Field], Replacement>;
};

/** A document as the app reads it: top-level Firestore timestamps arrive as EpochMs. */
export type ReadDocument<Name extends CollectionName> = ReplaceTimestamps<
  WorkspaceCollections[Name],
  EpochMs
>;

export type WrittenDocument<Name extends CollectionName> = ReplaceTimestamps<
  WorkspaceCollections[Name],
  typeof SERVER_TIMESTAMP
>;

export function getWorkspacePath(workspaceId: string): string {
  return `workspaces/${workspaceId}`;
}

export function getCollectionPath(workspaceId: string, name: CollectionName): string {
  return `${getWorkspacePath(workspaceId)}/${name}`;
}

export function getDocumentPath(workspaceId: string, name: CollectionName, id: string): string {
  return `${getCollectionPath(workspaceId, name)}/${id}`;
}
