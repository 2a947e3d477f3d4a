import {useNavigation} from '@react-navigation/native';
import {useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {SegmentedTabScreen, type TabScreenProps} from '@core/registry';
import {IconButton, useAndroidBack} from '@shared/components';

import {MessageSearchContext} from '../hooks/useMessageSearch';
import {useUnreadThreads} from '../hooks/useUnreadThreads';

export function MessagesTab() {
  const {t} = useTranslation();
  const navigation = useNavigation<TabScreenProps<'Messages'>['navigation']>();
  const unreadCount = useUnreadThreads().data?.length;
  const [text, setText] = useState<string | null>(null);
  const search = useMemo(() => ({text, setText}), [text]);
  const isSearchOpen = text !== null;
  useAndroidBack(isSearchOpen ? () => setText(null) : undefined);

  useEffect(() => {
    navigation.setOptions({tabBarBadge: unreadCount || undefined});
  }, [navigation, unreadCount]);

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
