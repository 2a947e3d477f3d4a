import {useTranslation} from 'react-i18next';

import type {AudioRoute} from '@core/audio';
import {OptionSheet, type IconName} from '@shared/components';
import {useDisclosure} from '@shared/hooks';

import {CallControl} from './CallControl';
import {useAudioControls} from '../hooks/useAudioControls';

const ROUTE_ICONS: Record<AudioRoute, IconName> = {
  earpiece: 'cellphone-sound',
  speaker: 'volume-high',
  wiredHeadset: 'headphones',
  bluetooth: 'bluetooth-audio',
};

export function MuteControl() {
  const {t} = useTranslation();
  const {isMuted, toggleMute} = useAudioControls();
  return (
    <CallControl
      icon="microphone-off"
      label={t('call.controls.mute')}
      isActive={isMuted}
      onPress={toggleMute}
    />
  );
}

/** Toggles the speaker, or lists the routes when there are more than two. */
export function AudioRouteControl() {
  const {t} = useTranslation();
  const {routes, selectRoute} = useAudioControls();
  const sheet = useDisclosure();
  const [privateRoute, ...furtherRoutes] = routes.available.filter(route => route !== 'speaker');
  const isSpeakerOn = routes.selected === 'speaker';

  if (furtherRoutes.length === 0) {
    return (
      <CallControl
        icon={ROUTE_ICONS.speaker}
        label={t('call.audioRoutes.speaker')}
        isActive={isSpeakerOn}
        isDisabled={!privateRoute}
        onPress={() => selectRoute(isSpeakerOn && privateRoute ? privateRoute : 'speaker')}
      />
    );
  }
  return (
    <>
      <CallControl
        icon={ROUTE_ICONS[routes.selected]}
        label={t(`call.audioRoutes.${routes.selected}`)}
        onPress={sheet.open}
      />
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('call.controls.audioRoute')}
        options={routes.available.map(route => ({
          value: route,
          label: t(`call.audioRoutes.${route}`),
          icon: ROUTE_ICONS[route],
        }))}
        value={routes.selected}
        onChange={selectRoute}
      />
    </>
  );
}
