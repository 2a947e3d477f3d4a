/** Firestore's limit for "in" and "array-contains-any". */
export const MAX_FILTER_VALUE_COUNT = 30;
