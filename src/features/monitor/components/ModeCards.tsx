import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {MONITOR_MODES, type Call, type EpochMs, type MonitorMode} from '@domain';
import {CallingBlockBanner, useAudioControls} from '@features/call';
import {Badge, Banner, Card, Column, ElapsedTime, Icon, ListRow, Spinner} from '@shared/components';

import {useModeSelection} from '../hooks/useModeSelection';
import type {MonitorSession} from '../hooks/useMonitorSession';
import {getPartyNames, MODE_ICONS} from '../services/monitorLabels';

function AudioBadge({since}: {since: EpochMs}) {
  const {t} = useTranslation();
  const {isConnected, isMuted} = useAudioControls();
  if (!isConnected) {
    return <Badge tone="warning" label={t('monitor.legStates.connecting')} />;
  }
  if (isMuted) {
    return <Badge tone="warning" icon="microphone-off" label={t('monitor.legStates.muted')} />;
  }
  const label = (
    <>
      {t('monitor.legStates.connected')} · <ElapsedTime since={since} />
    </>
  );
  return <Badge tone="success" icon="waveform" label={label} />;
}

/** Says why the user cannot join. session is the one that they have on another call. */
function BlockBanner({session}: {session: MonitorSession | null}) {
  const {t} = useTranslation();
  if (!session) {
    return <CallingBlockBanner />;
  }
  return (
    <Banner
      tone="warning"
      message={t('monitor.inOtherCall')}
      action={{label: t('monitor.leave'), isLoading: session.isLeaving, onPress: session.leaveCall}}
    />
  );
}

export function ModeCards({call, session}: {call: Call; session: MonitorSession | null}) {
  const {t} = useTranslation();
  const ownSession = session?.call.id === call.id ? session : undefined;
  const {selectMode, pendingMode, isBlocked} = useModeSelection(call.id, ownSession?.mode);
  const isBetweenAgents = call.phase.name !== 'connected';

  function renderStatus(mode: MonitorMode) {
    if (mode === ownSession?.mode) {
      return <AudioBadge since={ownSession.startedAt} />;
    }
    return mode === pendingMode && <Spinner />;
  }

  return (
    <Column gap="sm">
      {isBetweenAgents && <Banner message={t('monitor.betweenAgents')} />}
      {isBlocked && <BlockBanner session={session} />}
      {MONITOR_MODES.map(mode => (
        <Card
          key={mode}
          variant="outlined"
          padding="none"
          isSelected={mode === ownSession?.mode}
          style={styles.card}>
          <ListRow
            role="radio"
            aria-checked={mode === ownSession?.mode}
            leading={<Icon name={MODE_ICONS[mode]} color="primary" />}
            title={t(`monitor.modes.${mode}.title`)}
            subtitle={t(`monitor.modes.${mode}.audience`, getPartyNames(call))}
            trailing={renderStatus(mode)}
            hasChevron={false}
            isDisabled={isBlocked || (isBetweenAgents && !ownSession)}
            onPress={() => selectMode(mode)}
          />
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {overflow: 'hidden'},
});
