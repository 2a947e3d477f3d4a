export const MAX_IMPORT_SIZE_MB = 20;
export const MAX_IMPORT_ROW_COUNT = 100_000;
/** The rows in one importContacts command. */
export const IMPORT_CHUNK_ROW_COUNT = 500;
