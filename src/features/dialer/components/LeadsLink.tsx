import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import type {DialerSession} from '@domain';
import {ListGroup, ListRow} from '@shared/components';
import {formatCount} from '@shared/utils';

import {LEAD_LIST_ICON} from '../services/dialerStyles';

export function LeadsLink({session}: {session: DialerSession}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ListGroup>
      <ListRow
        icon={LEAD_LIST_ICON}
        title={t('dialer.session.leads')}
        value={formatCount(session.leadCount)}
        onPress={() => navigation.navigate('DialerLeads', {sessionId: session.id})}
      />
    </ListGroup>
  );
}
