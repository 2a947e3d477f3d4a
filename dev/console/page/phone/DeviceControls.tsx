import type {PreviewControlProps} from './usePreview';
import {IconButton} from '../components/Button';

const PERMISSION_SWITCHES = [
  {
    name: 'microphone',
    label: 'Microphone permission',
    onIcon: 'microphone-outline',
    offIcon: 'microphone-off',
  },
  {
    name: 'notifications',
    label: 'Notification permission',
    onIcon: 'bell-outline',
    offIcon: 'bell-off-outline',
  },
] as const;

export function DeviceControls({state, sendCommand}: PreviewControlProps) {
  const {isAirplaneMode, permissions} = state;
  return (
    <>
      <IconButton
        role="switch"
        aria-checked={isAirplaneMode}
        label="Airplane mode"
        icon="airplane"
        variant={isAirplaneMode ? 'warning' : 'plain'}
        onClick={() => sendCommand({type: 'setAirplaneMode', isEnabled: !isAirplaneMode})}
      />
      {PERMISSION_SWITCHES.map(({name, label, onIcon, offIcon}) => {
        const isGranted = permissions[name] === 'granted';
        const nextStatus = isGranted ? 'blocked' : 'granted';
        return (
          <IconButton
            key={name}
            role="switch"
            aria-checked={isGranted}
            label={label}
            icon={isGranted ? onIcon : offIcon}
            variant={isGranted ? 'plain' : 'warning'}
            onClick={() => sendCommand({type: 'setPermission', name, status: nextStatus})}
          />
        );
      })}
      <IconButton
        label="Restart app"
        icon="restart"
        onClick={() => sendCommand({type: 'restart'})}
      />
    </>
  );
}
