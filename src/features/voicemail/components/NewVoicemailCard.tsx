import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {ListGroup, ListRow} from '@shared/components';
import {useNow} from '@shared/hooks';
import {formatRelativeTime} from '@shared/utils';

import {useVoicemails} from '../hooks/useVoicemails';
import {formatCallerName} from '../services/formatVoicemail';

/** Renders nothing unless there is unhandled voicemail. */
export function NewVoicemailCard() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const {data: voicemails = [], hasMore} = useVoicemails({isHandled: false});
  const [latest] = voicemails;
  if (!latest) {
    return null;
  }
  const count = voicemails.length;
  return (
    <ListGroup>
      <ListRow
        icon="voicemail"
        tone="accent"
        title={t(hasMore ? 'voicemail.newCountAtLimit' : 'voicemail.newCount', {count})}
        subtitle={t('voicemail.latest', {
          name: formatCallerName(latest),
          time: formatRelativeTime(latest.receivedAt, now),
        })}
        onPress={() => navigation.navigate('Voicemails')}
      />
    </ListGroup>
  );
}
