import {omit} from 'es-toolkit';
import {z} from 'zod';

import {useRememberedValue, type RememberedValue} from '@core/preferences';

/** Keyed by phone. */
const MESSAGE_DRAFTS: RememberedValue<Record<string, string>> = {
  key: 'messages.drafts',
  schema: z.record(z.string(), z.string()),
  defaultValue: {},
};

/** The composer's text, which is kept when the user leaves the thread or restarts the app. */
export function useMessageDraft(phone: string): [string, (body: string) => void] {
  const [drafts, setDrafts] = useRememberedValue(MESSAGE_DRAFTS);
  return [
    drafts[phone] ?? '',
    body => setDrafts(current => (body ? {...current, [phone]: body} : omit(current, [phone]))),
  ];
}
