import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {SegmentedTabScreen, type TabScreenProps} from '@core/registry';
import {IconButton, useAndroidBack} from '@shared/components';

import {useInbox} from '../hooks/useInbox';
import {MessageSearchContext} from '../hooks/useMessageSearch';

function MessagesScreen() {
  const {t} = useTranslation();
  const [text, setText] = useState<string | null>(null);
  const search = useMemo(() => ({text, setText}), [text]);
  const isSearchOpen = text !== null;
  useAndroidBack(isSearchOpen ? () => setText(null) : undefined);

  return (
    <MessageSearchContext value={search}>
      <SegmentedTabScreen
        tab="Messages"
        actions={
          <IconButton
            icon={isSearchOpen ? 'close' : 'magnify'}
            label={t(isSearchOpen ? 'messages.closeSearch' : 'common.search')}
            onPress={() => setText(isSearchOpen ? null : '')}
          />
        }
      />
    </MessageSearchContext>
  );
}

/** Mounts when the app starts, to set its badge, but renders nothing before its first visit. */
export function MessagesTab() {
  const navigation = useNavigation<TabScreenProps<'Messages'>['navigation']>();
  // This also loads the latest threads, so that the inbox can open without a connection.
  const {unreadCount} = useInbox('all', '');
  const isFocused = useIsFocused();
  const [isVisited, setIsVisited] = useState(false);
  if (isFocused && !isVisited) {
    setIsVisited(true);
  }

  useEffect(() => {
    navigation.setOptions({tabBarBadge: unreadCount || undefined});
  }, [navigation, unreadCount]);

  return isVisited && <MessagesScreen />;
}
