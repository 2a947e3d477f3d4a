import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useAudioControls} from '@features/call';
import {Button, IconButton, Row} from '@shared/components';

import type {MonitorSession} from '../hooks/useMonitorSession';

const BUTTON_SIZE = 48;

export function MonitorControls({session}: {session: MonitorSession}) {
  const {t} = useTranslation();
  const {isMuted, toggleMute, routes, selectRoute} = useAudioControls();
  const isSpeakerOn = routes.selected === 'speaker';
  const privateRoutes = routes.available.filter(route => route !== 'speaker');
  const privateRoute = privateRoutes.find(route => route !== 'earpiece') ?? privateRoutes[0];

  return (
    <Row gap="sm">
      <IconButton
        icon={isMuted ? 'microphone-off' : 'microphone'}
        label={t(isMuted ? 'monitor.unmute' : 'call.controls.mute')}
        variant={isMuted ? 'filled' : 'tinted'}
        size={BUTTON_SIZE}
        onPress={toggleMute}
      />
      {privateRoute && (
        <IconButton
          icon="volume-high"
          label={t(isSpeakerOn ? 'monitor.speakerOff' : 'monitor.speakerOn')}
          variant={isSpeakerOn ? 'filled' : 'tinted'}
          size={BUTTON_SIZE}
          onPress={() => selectRoute(isSpeakerOn ? privateRoute : 'speaker')}
        />
      )}
      <View style={styles.leaveButton}>
        <Button
          variant="dangerOutline"
          label={t('monitor.leave')}
          isLoading={session.isLeaving}
          onPress={session.leaveCall}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  leaveButton: {flex: 1},
});
