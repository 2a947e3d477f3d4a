import {omit} from 'es-toolkit';
import {useCallback} from 'react';
import {z} from 'zod';

import {useRememberedValue, type RememberedValue} from '@core/preferences';

const wrapUpDraftSchema = z.object({
  disposition: z.string(),
  note: z.string(),
  /** A wall-clock value in the device's time zone. */
  callbackTime: z.string().nullable(),
});
export type WrapUpDraft = z.infer<typeof wrapUpDraftSchema>;

const EMPTY_DRAFT: WrapUpDraft = {disposition: '', note: '', callbackTime: null};

/** Keyed by call id. */
const WRAP_UP_DRAFTS: RememberedValue<Record<string, WrapUpDraft>> = {
  key: 'call.wrapUpDrafts',
  schema: z.record(z.string(), wrapUpDraftSchema),
  defaultValue: {},
};

export function useDraftCallIds(): string[] {
  const [drafts] = useRememberedValue(WRAP_UP_DRAFTS);
  return Object.keys(drafts);
}

/** A draft lasts from the first In-call note until it is saved or discarded, across restarts. */
export function useWrapUpDraft(callId: string) {
  const [drafts, setDrafts] = useRememberedValue(WRAP_UP_DRAFTS);

  const updateDraft = useCallback(
    (change: Partial<WrapUpDraft>) =>
      setDrafts(current => ({
        ...current,
        [callId]: {...EMPTY_DRAFT, ...current[callId], ...change},
      })),
    [callId, setDrafts],
  );
  const discardDraft = useCallback(
    () => setDrafts(current => omit(current, [callId])),
    [callId, setDrafts],
  );

  return {
    draft: drafts[callId] ?? EMPTY_DRAFT,
    hasDraft: callId in drafts,
    updateDraft,
    discardDraft,
  };
}
