import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {DIALER_MODES, type DialerSession} from '@domain';
import {ListGroup, ListRow, SegmentedControl} from '@shared/components';
import {joinDetails} from '@shared/utils';

import {useSessionAdminActions} from '../hooks/useSessionAdminActions';

export function SessionModeControl({session}: {session: DialerSession}) {
  const {t} = useTranslation();
  const actions = useSessionAdminActions(session);
  return (
    <SegmentedControl
      role="radio"
      label={t('dialer.sessionEditor.mode')}
      options={DIALER_MODES.map(mode => ({value: mode, label: t(`dialer.modes.${mode}`)}))}
      value={session.mode}
      onChange={actions.changeMode}
    />
  );
}

export function SessionAdminRows({session}: {session: DialerSession}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const actions = useSessionAdminActions(session);
  const {id: sessionId, state, mode, dialRatio, maxAttempts} = session;
  const isFinished = state === 'finished';
  return (
    <ListGroup>
      {!isFinished && (
        <ListRow
          icon="tune-variant"
          title={t('dialer.session.settings')}
          subtitle={joinDetails(
            mode === 'auto' && t('dialer.ratio', {ratio: dialRatio}),
            t('dialer.session.attemptLimit', {count: maxAttempts}),
          )}
          onPress={() => navigation.navigate('DialerSessionEditor', {sessionId})}
        />
      )}
      {state === 'running' && (
        <ListRow
          icon="pause"
          tone="warning"
          title={t('dialer.session.pauseAll')}
          hasChevron={false}
          isDisabled={actions.isPending}
          onPress={actions.pauseSession}
        />
      )}
      <ListRow
        icon={isFinished ? 'trash-can-outline' : 'flag-checkered'}
        title={t(isFinished ? 'dialer.session.delete' : 'dialer.session.finish')}
        isDestructive
        isDisabled={actions.isPending}
        onPress={isFinished ? actions.deleteSession : actions.finishSession}
      />
    </ListGroup>
  );
}
