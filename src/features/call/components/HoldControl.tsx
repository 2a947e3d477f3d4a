import {useTranslation} from 'react-i18next';

import {useCommand} from '@core/data';
import type {Call} from '@domain';

import {CallControl} from './CallControl';

export function HoldControl({call, isDisabled}: {call: Call; isDisabled: boolean}) {
  const {t} = useTranslation();
  const {execute, isPending} = useCommand('setCallHold');
  const isHeld = call.state === 'hold';
  return (
    <CallControl
      icon="pause"
      label={t('call.controls.hold')}
      isActive={isHeld}
      isLoading={isPending}
      isDisabled={isDisabled}
      onPress={() => execute({callId: call.id, isHeld: !isHeld})}
    />
  );
}
