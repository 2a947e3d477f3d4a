import {useTranslation} from 'react-i18next';

import {usePreferences} from '@core/preferences';
import {PermissionBanner} from '@features/presence';
import {ListGroup, OptionRow, Screen, Section} from '@shared/components';

import {DeviceDetailsGroup} from '../components/DeviceDetailsGroup';
import {MicrophoneTestCard} from '../components/MicrophoneTestCard';

const ROUTE_OPTIONS = [
  {value: 'earpiece', icon: 'cellphone-sound', tone: 'primary'},
  {value: 'speaker', icon: 'volume-high', tone: 'accent'},
] as const;

export function AudioSettingsScreen() {
  const {t} = useTranslation();
  const [{defaultAudioRoute}, updatePreferences] = usePreferences();
  return (
    <Screen title={t('settings.audio.title')}>
      <PermissionBanner name="microphone" />
      <Section title={t('settings.audio.route')} hint={t('settings.audio.routeHint')}>
        <ListGroup>
          {ROUTE_OPTIONS.map(({value, ...iconProps}) => (
            <OptionRow
              key={value}
              option={{
                ...iconProps,
                label: t(`settings.audio.routes.${value}.label`),
                description: t(`settings.audio.routes.${value}.description`),
              }}
              isSelected={value === defaultAudioRoute}
              onPress={() => updatePreferences({defaultAudioRoute: value})}
            />
          ))}
        </ListGroup>
      </Section>
      <Section title={t('settings.audio.microphone')}>
        <MicrophoneTestCard />
      </Section>
      <Section title={t('settings.audio.device')}>
        <DeviceDetailsGroup />
      </Section>
    </Screen>
  );
}
