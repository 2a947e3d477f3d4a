/** Identifies the document (call, message or number) that a carrier command or event belongs to. */
export interface ClientReference {
  workspaceId: string;
  documentId: string;
}

export function formatClientReference({workspaceId, documentId}: ClientReference): string {
  return `${workspaceId}/${documentId}`;
}

export function parseClientReference(text: string | null): ClientReference | null {
  const [workspaceId, documentId] = text?.split('/') ?? [];
  return workspaceId && documentId ? {workspaceId, documentId} : null;
}
