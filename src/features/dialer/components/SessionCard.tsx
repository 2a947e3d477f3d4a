import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {countOpenLeads, type DialerSession} from '@domain';
import {
  Badge,
  Caption,
  Card,
  CardHeader,
  Column,
  IconTile,
  ProgressBar,
  Row,
} from '@shared/components';
import {joinDetails} from '@shared/utils';

import {MODE_STYLES, SESSION_TONES} from '../services/dialerStyles';

export function SessionStateBadge({session: {state}}: {session: DialerSession}) {
  const {t} = useTranslation();
  return <Badge tone={SESSION_TONES[state]} label={t(`dialer.states.${state}`)} />;
}

/** detail defaults to the number of sales. */
export function SessionProgress({session, detail}: {session: DialerSession; detail?: string}) {
  const {t} = useTranslation();
  const {leadCount, counters} = session;
  const openCount = countOpenLeads(session);
  return (
    <Column gap="sm">
      <ProgressBar label={t('dialer.progress.label')} progress={1 - openCount / leadCount} />
      <Row justify="space-between" gap="xs" isWrapping>
        <Caption>
          {openCount > 0
            ? t('dialer.progress.left', {count: openCount})
            : t('dialer.progress.done', {count: leadCount})}
        </Caption>
        <Caption>{detail ?? t('dialer.progress.saleCount', {count: counters.converted})}</Caption>
      </Row>
    </Column>
  );
}

export function SessionCard({session}: {session: DialerSession}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id: sessionId, name, mode, counters} = session;
  return (
    <Card onPress={() => navigation.navigate('DialerSession', {sessionId})}>
      <CardHeader
        leading={<IconTile {...MODE_STYLES[mode]} />}
        title={name}
        subtitle={joinDetails(
          t(`dialer.modes.${mode}`),
          t('dialer.progress.connectedCount', {count: counters.connected}),
        )}
        trailing={<SessionStateBadge session={session} />}
      />
      <SessionProgress session={session} />
    </Card>
  );
}
