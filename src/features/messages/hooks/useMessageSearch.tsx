import {noop} from 'es-toolkit';
import {createContext, useContext} from 'react';

import {SearchField} from '@shared/components';

interface MessageSearch {
  /** Null while the search field is closed. */
  text: string | null;
  setText: (text: string | null) => void;
}

export const MessageSearchContext = createContext<MessageSearch>({text: null, setText: noop});

/** Connects a pane of the Messages tab to the search button in the tab's header. */
export function useMessageSearch(placeholder: string) {
  const {text, setText} = useContext(MessageSearchContext);
  return {
    searchText: text?.trim() ?? '',
    clearSearch: () => setText(''),
    searchField: text !== null && (
      <SearchField autoFocus placeholder={placeholder} value={text} onChangeText={setText} />
    ),
  };
}
